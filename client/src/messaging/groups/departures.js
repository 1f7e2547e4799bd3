import { GROUP_CONTROL_KINDS, MAX_GROUP_VERSION } from './constants';
import { findMember, isAdmin, listMemberIds } from './group-state';
import { appendNotice } from './notices';
import { sendLeave } from './outgoing-items';
import { listGroupsOfMember, saveGroupDeparture } from '../../db/groups';
import { listOutboxItemsOfConversation } from '../../db/outbox';
import { savePendingChange } from '../../db/pending-group-changes';
import { abandonOutboxItems } from '../delivery-status';

/** Drops what is still queued in the group for `peerId`, except the control items. */
export async function dropQueuedCopies(tx, { groupId, peerId, failureReason }) {
  const filter = { peerId, conversationId: groupId, exceptKinds: GROUP_CONTROL_KINDS };
  await abandonOutboxItems(tx, await listOutboxItemsOfConversation(tx, filter), failureReason);
}

/** Excludes `userId` from `group`, unless they joined again after `joinedVersion`. */
export async function excludeMember(context, tx, group, { userId, joinedVersion }) {
  await saveGroupDeparture(tx, { groupId: group.id, userId, joinedVersion });
  const member = findMember(group, userId);
  if (!member || member.joinedVersion > joinedVersion) return;
  await dropQueuedCopies(tx, { groupId: group.id, peerId: userId, failureReason: 'memberGone' });
  if (findMember(group, context.identity.userId)) {
    await appendNotice(context, tx, group.id, { type: 'left', userIds: [userId] });
  }
}

export async function scheduleChange(context, tx, groupId, change) {
  await savePendingChange(tx, groupId, change);
  tx.afterCommit(() => context.groups.scheduleSync(groupId));
}

/** Publishes this user's departure: an admin commits a revision, anyone else tells `peerIds`. */
export async function announceDeparture(context, tx, state, peerIds) {
  if (isAdmin(state, context.identity.userId)) {
    await scheduleChange(context, tx, state.groupId, { purpose: 'leave' });
  } else {
    await sendLeave(context, tx, state, peerIds);
  }
}

/** Tells every member of a departure that this admin could not commit. */
export async function broadcastDeparture(context, tx, group) {
  const { userId } = context.identity;
  if (findMember(group.state, userId) && !findMember(group, userId)) {
    await sendLeave(context, tx, group.state, listMemberIds(group));
  }
}

/** Treats the deleted account `userId` as having left every group. */
export async function excludeDeletedAccount(context, tx, userId) {
  for (const group of await listGroupsOfMember(tx, userId)) {
    await excludeMember(context, tx, group, { userId, joinedVersion: MAX_GROUP_VERSION });
    if (isAdmin(group, userId) && findMember(group, context.identity.userId)) {
      await scheduleChange(context, tx, group.id, { purpose: 'recover' });
    }
  }
}
