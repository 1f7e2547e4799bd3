import { useEffect, useState } from 'react';

import { useAccountContext } from './use-runtime';
import { syncAddressBook } from '../contacts/address-book-sync';

const INITIAL_STATE = { status: 'loading', contacts: [], unmatchedEntries: [], error: null };

/**
 * Requests the contacts permission and matches the address book. `status` is 'loading', 'ready',
 * 'denied' or 'error'. `retry` continues a failed lookup at once; `refresh` repeats it in full.
 */
export function useAddressBook() {
  const context = useAccountContext();
  const [state, setState] = useState(INITIAL_STATE);
  const [request, setRequest] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onUpdate = (changes) => {
      if (!signal.aborted) setState((current) => ({ ...current, ...changes }));
    };
    syncAddressBook(context, { ...request, signal, onUpdate }).catch((error) =>
      onUpdate({ status: 'error', error }),
    );
    return () => controller.abort();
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
