// A notice is a system message about a group: `{ type, actorId?, userIds?, title? }`.
import { findMember, isAdmin, listAdminIds, listMemberIds } from './group-state';
import { getContactFirstName, getContactName } from '../../contacts/names';
import { getContact } from '../../db/contacts';
import { saveGroupConversation } from '../../db/conversations';
import { appendSystemMessage } from '../history';

const MAX_NAMES_PER_NOTICE = 3;

function listChangeNotices(previous, state, ownId) {
  // After a skipped version, the latest author may not have made every change.
  const actorId = state.version === previous.state.version + 1 ? state.authorId : null;
  const addedIds = listMemberIds(state, ownId).filter(
    (userId) =>
      findMember(state, userId).joinedVersion !== findMember(previous.state, userId)?.joinedVersion,
  );
  const absentIds = listMemberIds(previous).filter((userId) => !findMember(state, userId));
  const leftIds = absentIds.filter((userId) => userId !== state.removedId);
  const promotedIds = listAdminIds(state).filter((userId) => !isAdmin(previous.state, userId));
  // A role that passes to the longest-standing member is nobody's choice.
  const promoterId = isAdmin(previous, actorId) && isAdmin(state, actorId) ? actorId : null;
  return [
    state.title !== previous.state.title && { type: 'renamed', actorId, title: state.title },
    { type: 'added', actorId, userIds: addedIds },
    { type: actorId ? 'left' : 'absent', userIds: leftIds },
    absentIds.includes(state.removedId) && {
      type: 'removed',
      actorId: state.authorId,
      userIds: [state.removedId],
    },
    { type: 'promoted', actorId: promoterId, userIds: promotedIds.filter((id) => id !== ownId) },
    promotedIds.includes(ownId) && { type: 'promotedYou', actorId: promoterId },
  ].filter((notice) => notice && notice.userIds?.length !== 0);
}

/** Returns the notices that `ownId` sees when `state` replaces the group `previous`, if any. */
export function listNotices(previous, state, ownId) {
  const { version, title, authorId: actorId } = state;
  const ownMember = findMember(state, ownId);
  if (findMember(previous, ownId)) {
    if (ownMember) return listChangeNotices(previous, state, ownId);
    return [{ type: 'removedYou', actorId: state.removedId === ownId ? actorId : null }];
  }
  const previousJoinedVersion = findMember(previous?.state, ownId)?.joinedVersion;
  if (!ownMember || ownMember.joinedVersion === previousJoinedVersion) return [];
  if (version === 1) return [{ type: 'created', actorId, title }];
  return [{ type: ownMember.joinedVersion === version ? 'addedYou' : 'joined', actorId, title }];
}

/** Returns the ids of the users whose names `notice` shows. */
export function listNamedUserIds({ actorId, userIds = [] }) {
  return [actorId, ...userIds.slice(0, MAX_NAMES_PER_NOTICE)].filter(Boolean);
}

/** Stores `notice` with the names that its users have now. An unknown user's name is empty. */
export async function appendNotice({ identity, clock }, tx, groupId, notice) {
  const { type, title, actorId, userIds = [] } = notice;
  const loadContact = async (userId) => (await getContact(tx, userId)) ?? {};
  const contacts = await Promise.all(userIds.slice(0, MAX_NAMES_PER_NOTICE).map(loadContact));
  const details = { type, title, names: contacts.map(getContactName), userCount: userIds.length };
  if (actorId) {
    details.actor = actorId === identity.userId ? 'self' : 'peer';
    details.actorName = getContactFirstName(await loadContact(actorId));
  }
  const message = { conversationId: groupId, senderId: actorId ?? identity.userId, details };
  await saveGroupConversation(tx, groupId);
  await appendSystemMessage(tx, message, clock.now());
}
