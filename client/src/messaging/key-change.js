import { abandonOutbox } from './delivery-status';
import { announceSharedGroups } from './groups/member-key-change';
import { appendSystemMessage } from './history';
import { insertConversation } from '../db/conversations';
import { clearDeliverySequences } from '../db/deliveries';
import { listLatestMessages } from '../db/messages';
import { deleteSessions } from '../db/sessions';
import { failUploadingCopies } from '../media/upload';

/**
 * Reacts to a new identity key of `contact`. Undelivered messages fail and wait for Retry:
 * encrypting them again automatically would let an operator collect them by swapping a key.
 */
export async function applyKeyChange(context, tx, contact) {
  const { clock, events, outbox } = context;
  const peerId = contact.userId;
  await deleteSessions(tx, peerId);
  await abandonOutbox(tx, peerId, 'keyChanged');
  await failUploadingCopies(tx, peerId, 'keyChanged');
  // The new phone's read positions say nothing about what the old phone received.
  await clearDeliverySequences(tx, peerId);
  const hasHistory = (await listLatestMessages(tx, peerId, 1)).length > 0;
  if (hasHistory || contact.verifiedKey) {
    await insertConversation(tx, { id: peerId, type: 'direct' });
    const notice = { conversationId: peerId, senderId: peerId, details: { type: 'keyChanged' } };
    await appendSystemMessage(tx, notice, clock.now());
  }
  await announceSharedGroups(context, tx, peerId);
  tx.afterCommit(() => {
    outbox.getPeerState(peerId).resetFailures();
    outbox.resumePeer(peerId);
    events.emit('keyChanged', peerId);
  });
}
