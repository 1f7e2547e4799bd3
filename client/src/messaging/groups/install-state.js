import { releaseHeldItems } from './admission';
import { announceDeparture, dropQueuedCopies } from './departures';
import { findMember, listMemberIds } from './group-state';
import { appendNotice, listNotices } from './notices';
import { cancelStateRequests } from './state-requests';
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

/** Makes `state`, whose hash the server holds, the current state of its group. */
export async function installState(context, tx, state) {
  const { userId } = context.identity;
  const previous = await getGroup(tx, state.groupId);
  await saveGroupState(tx, state);
  const group = await getGroup(tx, state.groupId);
  for (const notice of listNotices(previous, state, userId)) {
    await appendNotice(context, tx, group.id, notice);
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
