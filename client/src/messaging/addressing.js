// Maps conversations to streams and back.
import { insertConversation } from '../db/conversations';

/**
 * Returns the `peerIds` that receive the conversation's items, the `scope` that those items
 * carry, and whether its readers send read positions.
 */
export async function getAudience(context, tx, conversationId) {
  await insertConversation(tx, { id: conversationId, type: 'direct' });
  return { peerIds: [conversationId], scope: null, hasReadReceipts: true };
}

/** Returns the id of the conversation that a received `item` belongs to, or null to ignore it. */
export async function resolveConversationId(context, tx, item) {
  if (item.scope !== null) return null;
  await insertConversation(tx, { id: item.peerId, type: 'direct' });
  return item.peerId;
}
