import { attachAdminRecovery } from './admin-recovery';
import { CONTROL_ITEM_HANDLERS } from './control-items';
import { excludeDeletedAccount } from './departures';
import { GroupSynchronizer } from './synchronizer';
import { sendReadPositions } from '../read-positions';

/** Adds `groups` to `context`, and the handlers of the items that keep rosters equal. */
export function attachGroups(context) {
  const { database, events, inbox, tasks } = context;
  const runTransaction = (operation) => tasks.run(() => database.runInTransaction(operation));
  context.groups = new GroupSynchronizer(context);
  for (const [kind, handler] of CONTROL_ITEM_HANDLERS) {
    inbox.registerItemHandler(kind, handler, { isExemptFromBlocking: true });
  }
  events.on('accountDeleted', (userId) =>
    runTransaction((tx) => excludeDeletedAccount(context, tx, userId)),
  );
  attachAdminRecovery(context);
  // A receipt reports a read only for the direct conversation.
  events.on('messageReceived', ({ conversationId, senderId, isUnread }) => {
    if (isUnread || conversationId === senderId) return;
    runTransaction((tx) => sendReadPositions(context, tx, conversationId, [senderId]));
  });
}
