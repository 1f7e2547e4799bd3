import { useCallback } from 'react';

import { useLiveQuery } from './use-live-query';
import { listBlockedContacts } from '../db/blocks';
import { getContact, listVerifiableContacts } from '../db/contacts';

const CONTACT_TABLES = ['contacts'];
const VERIFIABLE_CONTACT_TABLES = ['contacts', 'conversations'];

/** Returns the contact, undefined while it loads, or null if there is none. */
export function useContact(userId) {
  const query = useCallback((db) => getContact(db, userId), [userId]);
  return useLiveQuery(query, CONTACT_TABLES).data;
}

export function useBlockedContacts() {
  return useLiveQuery(listBlockedContacts, CONTACT_TABLES);
}

export function useVerifiableContacts() {
  return useLiveQuery(listVerifiableContacts, VERIFIABLE_CONTACT_TABLES);
}
