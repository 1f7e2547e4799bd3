// A state is `{ groupId, version, salt, title, members, authorId, removedId }`. `members` holds
// `{ userId, role, joinedVersion }` in joining order. `authorId` committed this version, and
// `removedId` is the member whom it removed, if any.
// A delta is `{ salt, title, removedId, addedIds, promotedIds, departedIds }`, with a null
// `title` if that is unchanged.
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

import { GROUP_ID_LENGTH, GROUP_TITLE_LIMIT, MAX_GROUP_MEMBERS, SALT_LENGTH } from './constants';
import { GroupError } from './errors';
import { isWithinLimit, normalizeName } from '../../utils/text';

export function generateGroupId() {
  return bytesToHex(randomBytes(GROUP_ID_LENGTH));
}

export function isGroupTitle(value) {
  if (typeof value !== 'string' || value === '') return false;
  return isWithinLimit(value, GROUP_TITLE_LIMIT) && value === normalizeName(value);
}

/** A `roster` is a state, or a group, whose `members` omit those who have left. */
export function findMember(roster, userId) {
  return roster?.members.find((member) => member.userId === userId);
}

export function isAdmin(roster, userId) {
  return findMember(roster, userId)?.role === 'admin';
}

export function listMemberIds(roster, exceptId) {
  return roster.members.map((member) => member.userId).filter((userId) => userId !== exceptId);
}

export function listAdminIds(roster) {
  return roster.members.filter(({ role }) => role === 'admin').map(({ userId }) => userId);
}

/** Returns the state that results when `authorId` commits `delta` as `version`. */
export function applyDelta(state, delta, { version, authorId }) {
  const { salt, title, removedId, addedIds, promotedIds, departedIds } = delta;
  const members = [
    ...state.members.filter(({ userId }) => userId !== removedId && !departedIds.includes(userId)),
    ...addedIds.map((userId) => ({ userId, role: 'member', joinedVersion: version })),
  ].map((member) => (promotedIds.includes(member.userId) ? { ...member, role: 'admin' } : member));
  const { groupId } = state;
  return { groupId, version, salt, title: title ?? state.title, members, authorId, removedId };
}

/**
 * Returns the delta that makes `change` and omits the members who have left `group`. If no admin
 * remains, it promotes the longest-standing member. Parts of `change` that already hold are skipped.
 * @param change `{ title?, removedId?, addedIds?, promotedIds? }`
 */
export function planDelta(group, { title, removedId, addedIds = [], promotedIds = [] }) {
  const newIds = [...new Set(addedIds)].filter((userId) => !findMember(group, userId));
  const memberIds = [...listMemberIds(group, removedId), ...newIds];
  if (memberIds.length > MAX_GROUP_MEMBERS) throw new GroupError('group_full');
  const newAdminIds = memberIds.filter((id) => promotedIds.includes(id) && !isAdmin(group, id));
  const hasAdmin = newAdminIds.length > 0 || memberIds.some((userId) => isAdmin(group, userId));
  return {
    // A new salt keeps a former member from testing guesses against the server's hash.
    salt: bytesToHex(randomBytes(SALT_LENGTH)),
    title: title && title !== group.state.title ? title : null,
    removedId: findMember(group, removedId) ? removedId : null,
    addedIds: newIds,
    promotedIds: hasAdmin ? newAdminIds : memberIds.slice(0, 1),
    departedIds: listMemberIds(group.state).filter((userId) => !findMember(group, userId)),
  };
}

export function isEmptyDelta({ title, removedId, addedIds, promotedIds, departedIds }) {
  return !title && !removedId && [...addedIds, ...promotedIds, ...departedIds].length === 0;
}

export function createFirstState({ groupId, title, authorId, memberIds }) {
  const emptyState = { groupId, members: [] };
  const change = { title, addedIds: [authorId, ...memberIds], promotedIds: [authorId] };
  const delta = planDelta({ state: emptyState, members: [] }, change);
  return applyDelta(emptyState, delta, { version: 1, authorId });
}
