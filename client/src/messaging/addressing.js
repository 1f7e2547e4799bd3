// Maps conversations to streams and back.
import { admitGroupItem } from './groups/admission';
import { MAX_READ_RECEIPT_MEMBERS } from './groups/constants';
import { findMember, listMemberIds } from './groups/group-state';
import { encodeScope } from './groups/state-codec';
import { insertConversation } from '../db/conversations';
import { getGroup } from '../db/groups';

/** As getAudience, without creating the conversation. */
export async function readAudience({ identity }, db, conversationId) {
  const group = await getGroup(db, conversationId);
  if (!group) return { peerIds: [conversationId], scope: null, hasReadReceipts: true };
  return {
    peerIds: findMember(group, identity.userId) ? listMemberIds(group, identity.userId) : [],
    scope: encodeScope(group.state),
    hasReadReceipts: group.members.length <= MAX_READ_RECEIPT_MEMBERS,
  };
}

/**
 * Returns the `peerIds` that receive the conversation's items, the `scope` that those items
 * carry, and whether its readers send read positions. A former member of a group has no peers.
 */
export async function getAudience(context, tx, conversationId) {
  const audience = await readAudience(context, tx, conversationId);
  if (audience.scope === null) await insertConversation(tx, { id: conversationId, type: 'direct' });
  return audience;
}

/**
 * Returns the id of the conversation that a received `item` belongs to, or null to ignore it.
 * An item whose sender is not yet a known member is held, and reaches its handler again once a
 * state adds them. So a handler calls this before it writes anything.
 */
export async function resolveConversationId(context, tx, item) {
  if (item.scope !== null) return admitGroupItem(context, tx, item);
  await insertConversation(tx, { id: item.peerId, type: 'direct' });
  return item.peerId;
}
