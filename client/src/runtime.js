import i18next from 'i18next';

import { Account } from './account/account';
import { bindBackgroundToAccount } from './background';
import { describeNotification } from './components/notifications/describe-notification';
import { bindLanguage, bindLayoutDirection } from './lang/bind-language';
import { bindAccountToStore } from './redux/bind-account';
import { createPersistedStore } from './redux/store';

/** Opens everything that runs without a screen, and returns `{ adapters, store, account }`. */
export async function startRuntime(createAdapters) {
  const adapters = await createAdapters();
  const { store, persistor } = await createPersistedStore();
  bindLanguage({ adapters, store });
  const account = new Account({ adapters, getSettings: () => store.getState().settings });
  bindAccountToStore(account, store);
  // Auto-downloads, notifications and the foreground service follow the settings.
  let { settings } = store.getState();
  store.subscribe(() => {
    if (store.getState().settings === settings) return;
    settings = store.getState().settings;
    account.context?.events.emit('settingsChanged');
  });
  try {
    await account.open();
  } catch (error) {
    await account.close();
    throw error;
  }
  bindBackgroundToAccount(account, {
    adapters,
    describeNotification: (...args) => describeNotification(i18next.t, ...args),
  });
  bindLayoutDirection({ adapters, store, persistor, account });
  return { adapters, store, account };
}
