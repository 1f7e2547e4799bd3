import { getAudience, resolveConversationId } from './addressing';
import { ItemKind } from './constants';
import { advanceDeliveries } from './delivery-status';
import { assertField, isUnsignedInteger } from './item-codec';
import { excludeBlockedPeers } from '../db/blocks';
import { getInboundPosition } from '../db/inbound-streams';
import { clearUnreadMessages } from '../db/messages';
import { deleteOutboxItemsOfKind } from '../db/outbox';

/** Tells `senderIds` that everything they have sent to the conversation has been read. */
export async function sendReadPositions(context, tx, conversationId, senderIds) {
  const { peerIds, scope, hasReadReceipts } = await getAudience(context, tx, conversationId);
  if (!hasReadReceipts) return;
  const kind = ItemKind.READ;
  const currentSenderIds = senderIds.filter((senderId) => peerIds.includes(senderId));
  for (const peerId of await excludeBlockedPeers(tx, currentSenderIds)) {
    const fields = [(await getInboundPosition(tx, peerId)).lastAppliedSequence];
    await deleteOutboxItemsOfKind(tx, { peerId, conversationId, kind });
    await context.outbox.enqueueItem(tx, peerId, { kind, conversationId, scope, fields });
  }
}

/** Clears the conversation's unread messages and sends each of their authors a read position. */
export function markConversationRead(context, conversationId) {
  return context.database.runInTransaction(async (tx) => {
    const senderIds = await clearUnreadMessages(tx, conversationId);
    if (senderIds.length > 0) await sendReadPositions(context, tx, conversationId, senderIds);
  });
}

export async function applyReadItem(context, tx, item) {
  const [maxSequence] = item.fields;
  assertField(isUnsignedInteger(maxSequence), 'read position');
  const conversationId = await resolveConversationId(context, tx, item);
  if (!conversationId) return;
  await advanceDeliveries(tx, { peerId: item.peerId, conversationId, maxSequence }, 'read');
}

/** Records `changes` to `{ isForeground, openConversationId }`, and reads what became visible. */
export function updateVisibility(context, changes) {
  const { isForeground, openConversationId } = Object.assign(context.visibility, changes);
  if (isForeground && openConversationId) {
    context.tasks.run(() => markConversationRead(context, openConversationId));
  }
}
