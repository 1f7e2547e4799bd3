// What a user does to a group.
import { GROUP_TITLE_LIMIT } from './constants';
import { announceDeparture } from './departures';
import { GroupError } from './errors';
import {
  createFirstState,
  findMember,
  generateGroupId,
  isAdmin,
  isGroupTitle,
  listMemberIds,
  planDelta,
} from './group-state';
import { verifyHeldStates } from './held-states';
import { appendNotice } from './notices';
import { commitPendingChanges } from './pending-changes';
import { commitChange, commitFirstState } from './revisions';
import { getGroup, listGroupsOfMember, saveGroupDeparture } from '../../db/groups';
import {
  deletePendingChangesOfGroup,
  listGroupIdsWithPendingChanges,
  savePendingChange,
} from '../../db/pending-group-changes';
import { normalizeName } from '../../utils/text';

function parseTitle(text) {
  const title = normalizeName(text);
  if (isGroupTitle(title)) return title;
  throw new RangeError(`title must have 1 to ${GROUP_TITLE_LIMIT.maxLength} characters`);
}

/** Runs `action` in the group's queue, after the states and changes that precede it. */
function runGroupAction(context, groupId, action) {
  return context.groups.runExclusively(groupId, async () => {
    await verifyHeldStates(context, groupId);
    await commitPendingChanges(context, groupId);
    await action?.();
  });
}

/**
 * Creates a group of this user and `memberIds`, and returns its id. A retry with the same `groupId`
 * cannot create a second group.
 */
export async function createGroup(context, { groupId = generateGroupId(), title, memberIds }) {
  const { database, identity } = context;
  const authorId = identity.userId;
  const state = createFirstState({ groupId, title: parseTitle(title), authorId, memberIds });
  if (state.members.length < 2) throw new RangeError('memberIds must name another user');
  await runGroupAction(context, groupId, async () => {
    if (!(await getGroup(database, groupId))) await commitFirstState(context, state);
  });
  return groupId;
}

/** After a conflict, `change` is stored and applied again when the newer state arrives. */
function changeGroup(context, groupId, change) {
  const { database, identity } = context;
  return runGroupAction(context, groupId, async () => {
    const group = await getGroup(database, groupId);
    if (!isAdmin(group, identity.userId)) throw new GroupError('not_group_admin');
    // Refuses a 257th member without using the network.
    planDelta(group, change);
    if (!(await commitChange(context, groupId, change))) {
      await savePendingChange(database, groupId, change);
    }
  });
}

export function addMembers(context, groupId, userIds) {
  return changeGroup(context, groupId, { addedIds: userIds });
}

export async function removeMember(context, groupId, userId) {
  if (userId === context.identity.userId) throw new RangeError('userId must name another user');
  await changeGroup(context, groupId, { removedId: userId });
}

export function promoteMember(context, groupId, userId) {
  return changeGroup(context, groupId, { promotedIds: [userId] });
}

export async function renameGroup(context, groupId, title) {
  await changeGroup(context, groupId, { title: parseTitle(title) });
}

/** Leaves within `tx`. Does nothing unless `groupId` names a group that this user is in. */
export async function recordOwnDeparture(context, tx, groupId) {
  const { userId } = context.identity;
  const group = await getGroup(tx, groupId);
  const ownMember = findMember(group, userId);
  if (!ownMember) return;
  await saveGroupDeparture(tx, { ...ownMember, groupId });
  await deletePendingChangesOfGroup(tx, groupId);
  await announceDeparture(context, tx, group.state, listMemberIds(group, userId));
  await appendNotice(context, tx, groupId, { type: 'youLeft' });
}

/** Leaves at once, also offline. The other members learn of it once this phone is connected. */
export function leaveGroup(context, groupId) {
  return context.database.runInTransaction((tx) => recordOwnDeparture(context, tx, groupId));
}

/** Leaves every group, and resolves once the revisions that this needs are committed. */
export async function leaveAllGroups(context) {
  const { database, identity } = context;
  for (const group of await listGroupsOfMember(database, identity.userId)) {
    await leaveGroup(context, group.id);
  }
  for (const groupId of await listGroupIdsWithPendingChanges(database)) {
    await runGroupAction(context, groupId);
  }
}
