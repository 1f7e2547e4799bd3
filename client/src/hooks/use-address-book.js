import { useEffect, useState } from 'react';

import { useAccountContext } from './use-runtime';
import { lookUpAddressBook, matchAddressBook, parseAddressBook } from '../contacts/address-book';

const INITIAL_STATE = { status: 'loading', contacts: [], unmatchedEntries: [], error: null };

async function loadAddressBook(context, maxLookupAgeMs, updateState) {
  const { addressBook } = context.adapters;
  if (!(await addressBook.requestPermission())) {
    updateState({ status: 'denied' });
    return;
  }
  const entries = await parseAddressBook(context, await addressBook.listEntries());
  // Stored matches show at once, also without a network.
  const { contacts } = await matchAddressBook(context, entries);
  updateState({ status: 'loading', contacts, error: null });
  await lookUpAddressBook(context, entries, maxLookupAgeMs);
  updateState({ status: 'ready', ...(await matchAddressBook(context, entries)) });
}

/**
 * Requests the contacts permission and matches the address book. `status` is 'loading', 'ready',
 * 'denied' or 'error'. `retry` continues an interrupted lookup; `refresh` repeats it in full.
 */
export function useAddressBook() {
  const context = useAccountContext();
  const [state, setState] = useState(INITIAL_STATE);
  const [request, setRequest] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const updateState = (changes) => {
      if (isCurrent) setState((current) => ({ ...current, ...changes }));
    };
    loadAddressBook(context, request.maxLookupAgeMs, updateState).catch((error) =>
      updateState({ status: 'error', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, request]);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    if (state.status !== 'denied') return undefined;
    const reloadIfGranted = async () => {
      if (await context.adapters.addressBook.hasPermission()) setRequest({});
    };
    context.events.on('foregroundChanged', reloadIfGranted);
    return () => context.events.off('foregroundChanged', reloadIfGranted);
  }, [context, state.status]);

  return {
    ...state,
    retry: () => setRequest({}),
    refresh: () => setRequest({ maxLookupAgeMs: 0 }),
  };
}
