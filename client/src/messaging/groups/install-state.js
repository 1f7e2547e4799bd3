import { releaseHeldItems } from './admission';
import { announceDeparture, dropQueuedCopies } from './departures';
import { findMember, listMemberIds } from './group-state';
import { appendNotice, listNotices } from './notices';
import { cancelStateRequests } from './state-requests';
import { insertConversation, setConversationTitle } from '../../db/conversations';
import { getGroup, saveGroupState } from '../../db/groups';

async function dropCopiesOfFormerMembers(tx, previous, group, ownId) {
  const isOwnUserRemoved = findMember(previous, ownId) && !findMember(group, ownId);
  const failureReason = isOwnUserRemoved ? 'removedFromGroup' : 'memberGone';
  for (const peerId of listMemberIds(previous, ownId)) {
    if (isOwnUserRemoved || !findMember(group, peerId)) {
      await dropQueuedCopies(tx, { groupId: group.id, peerId, failureReason });
    }
  }
}

async function updateConversation(context, tx, previous, state) {
  const { groupId, title } = state;
  await insertConversation(tx, { id: groupId, type: 'group' });
  await setConversationTitle(tx, groupId, title);
  for (const notice of listNotices(previous, state, context.identity.userId)) {
    await appendNotice(context, tx, groupId, notice);
  }
}

/** Makes `state`, whose hash the server holds, the current state of its group. */
export async function installState(context, tx, state) {
  const { userId } = context.identity;
  const previous = await getGroup(tx, state.groupId);
  await saveGroupState(tx, state);
  const group = await getGroup(tx, state.groupId);
  if (findMember(previous, userId) || findMember(group, userId)) {
    await updateConversation(context, tx, previous, state);
  }
  if (previous) await dropCopiesOfFormerMembers(tx, previous, group, userId);
  const isListedAfterLeaving = findMember(state, userId) && !findMember(group, userId);
  if (isListedAfterLeaving) {
    const members = group.members.filter((member) => member.joinedVersion > previous.state.version);
    await announceDeparture(context, tx, state, listMemberIds({ members }));
  }
  await cancelStateRequests(tx, state);
  await releaseHeldItems(context, tx, group);
}
