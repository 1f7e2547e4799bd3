import { BackgroundConnection } from './background-connection';
import { Notifier } from './notifier';
import { StayConnectedService } from './stay-connected';

function attachBackground(context, describeNotification) {
  context.notifier = new Notifier(context, describeNotification);
  context.stayConnected = new StayConnectedService(context);
  context.backgroundConnection = new BackgroundConnection(context);
  context.notifier.refreshNotifications();
  context.stayConnected.applySetting();
  context.tasks.run(() => context.adapters.backgroundTask.scheduleTask());
}

/**
 * Adds `notifier`, `stayConnected` and `backgroundConnection` to each context of the open
 * `account`, and clears the notifications when the user or the server signs this phone out.
 */
export function bindBackgroundToAccount(account, { adapters, describeNotification }) {
  const clearNotifications = () =>
    adapters.notifications.dismissAllNotifications().catch(adapters.reportError);

  function handleChange() {
    if (account.context) attachBackground(account.context, describeNotification);
    else if (account.refusalCode || !account.identity) clearNotifications();
  }

  account.on('change', handleChange);
  account.on('erased', clearNotifications);
  handleChange();
}
