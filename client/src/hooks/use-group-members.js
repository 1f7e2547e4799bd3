import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { sortContactsByName } from '../contacts/contact-search';
import { GROUP_TABLES, listGroupMemberContacts } from '../db/groups';

const MEMBER_TABLES = [...GROUP_TABLES, 'contacts'];

/**
 * Returns `{ members, error, retry }`: the user, marked `isOwnUser`, then the admins, then the
 * others, each by name. `members` is undefined while it loads.
 */
export function useGroupMembers(groupId) {
  const { identity } = useAccountContext();
  const { displayName, avatarRef } = useSelector((state) => state.profile);
  const query = useCallback((db) => listGroupMemberContacts(db, groupId), [groupId]);
  const { data: contacts, error, retry } = useLiveQuery(query, MEMBER_TABLES);
  const members = useMemo(() => {
    if (!contacts) return undefined;
    const { userId: ownId, phoneE164 } = identity;
    const ownMembers = contacts
      .filter(({ userId }) => userId === ownId)
      .map((member) => ({ ...member, phoneE164, displayName, avatarRef, isOwnUser: true }));
    const others = sortContactsByName(contacts.filter(({ userId }) => userId !== ownId));
    const selectRole = (role) => others.filter((member) => member.role === role);
    return [...ownMembers, ...selectRole('admin'), ...selectRole('member')];
  }, [contacts, identity, displayName, avatarRef]);
  return { members, error, retry };
}
