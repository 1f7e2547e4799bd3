// Edits and deletions name their target by wireId alone. Its author is always the item's
// authenticated sender, so no item can address another user's message.
import { listMessageDeliveries } from '../../db/deliveries';
import { getMessageByWireId } from '../../db/messages';
import { getAudience, resolveConversationId } from '../addressing';
import { assertField } from '../item-codec';
import { isWireId } from '../message-codec';

/**
 * Queues `item` for the peers that may hold the user's `message`. That excludes members who joined
 * later, and peers whose key has changed, since their deliveries have no sequence.
 */
export async function enqueueAuthorItem(context, tx, message, item) {
  const { id, conversationId, senderId } = message;
  if (senderId !== context.identity.userId) {
    throw new RangeError('message.senderId must be the id of the signed-in user');
  }
  const { peerIds, scope } = await getAudience(context, tx, conversationId);
  for (const { peerId, sequence } of await listMessageDeliveries(tx, id)) {
    if (sequence === null || !peerIds.includes(peerId)) continue;
    await context.outbox.enqueueItem(tx, peerId, { ...item, conversationId, scope });
  }
}

/** Returns the message `wireId` of the item's sender in the item's conversation, or null. */
export async function findAuthorMessage(context, tx, item, wireId) {
  assertField(isWireId(wireId), 'wireId');
  const conversationId = await resolveConversationId(context, tx, item);
  const message = await getMessageByWireId(tx, item.peerId, wireId);
  return message?.conversationId === conversationId ? message : null;
}
