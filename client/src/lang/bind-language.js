import i18next from 'i18next';

import { getLocaleDirection, resolveLocale } from './languages';
import { settingsChanged } from '../redux/settings-slice';

/** Keeps i18next in the language of the `language` setting, or else of the phone. */
export function bindLanguage({ adapters, store }) {
  let setting = store.getState().settings.language;

  function applyLanguage() {
    const locale = resolveLocale(setting, adapters.localization.getLocales());
    if (locale !== i18next.language) i18next.changeLanguage(locale);
  }

  store.subscribe(() => {
    if (store.getState().settings.language === setting) return;
    setting = store.getState().settings.language;
    applyLanguage();
  });
  // Android changes its language without restarting the app.
  adapters.appState.subscribe((isForeground) => isForeground && applyLanguage());
  applyLanguage();
}

/**
 * Reloads the app when its language needs the other layout direction, which React Native fixes at
 * startup. The reload waits until the app is in the foreground and shows no call.
 */
export function bindLayoutDirection({ adapters, store, persistor, account }) {
  const { localization } = adapters;
  const getPendingDirection = () => store.getState().settings.pendingLayoutDirection;
  // If this start did not apply the direction that the previous one saved, a reload would loop.
  const previousPendingDirection = getPendingDirection();
  let isForeground = false;
  let isReloading = false;

  async function applyDirection() {
    const direction = getLocaleDirection(i18next.language);
    localization.saveLayoutDirection(direction);
    const pendingDirection = direction === localization.layoutDirection ? null : direction;
    if (pendingDirection !== getPendingDirection()) {
      store.dispatch(settingsChanged({ pendingLayoutDirection: pendingDirection }));
    }
    if (pendingDirection === null || pendingDirection === previousPendingDirection) return;
    await persistor.flush();
    if (isReloading || !isForeground || account.context?.calls.current) return;
    isReloading = true;
    await localization.reloadApp();
  }

  const handleChange = () => applyDirection().catch(adapters.reportError);

  function subscribeToCalls() {
    const calls = account.context?.calls;
    calls?.on('change', () => calls.current === null && handleChange());
  }

  subscribeToCalls();
  account.on('change', subscribeToCalls);
  i18next.on('languageChanged', handleChange);
  adapters.appState.subscribe((isNowForeground) => {
    isForeground = isNowForeground;
    handleChange();
  });
}
