import '../../src/lang/i18n';

import i18next from 'i18next';

import { FakeBackgroundTask } from '../../../dev/fakes/background-task';
import { FakeNotifications } from '../../../dev/fakes/notifications';
import { bindBackgroundToAccount } from '../../src/background';
import { describeNotification } from '../../src/components/notifications/describe-notification';

/** Gives a simulated phone the services that the app's runtime adds. Repeat it after a restart. */
export function enableBackground({ account, adapters }) {
  adapters.backgroundTask ??= new FakeBackgroundTask();
  adapters.notifications ??= new FakeNotifications();
  bindBackgroundToAccount(account, {
    adapters,
    describeNotification: (...args) => describeNotification(i18next.t, ...args),
  });
}

export function changeSettings(phone, changes) {
  Object.assign(phone.settings, changes);
  phone.context.events.emit('settingsChanged');
}

export function setForeground(phone, isForeground) {
  phone.adapters.appState.setValue(isForeground);
}

/** Returns the phone's notifications as `[title, body]`. */
export async function listNotificationTexts(phone) {
  const notifications = await phone.adapters.notifications.listNotifications();
  return notifications.map(({ title, body }) => [title, body]);
}
