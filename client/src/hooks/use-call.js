import { router } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useEmitterSelector } from './use-emitter-selector';
import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { placeCall } from '../calls/outgoing-calls';
import { getContact } from '../db/contacts';

export const CALL_PATH = '/call';

const CONTACT_TABLES = ['contacts'];

export function openCallScreen() {
  Keyboard.dismiss();
  router.navigate(CALL_PATH);
}

/** Returns `selectValue(context.calls)`, and renders again when that value changes. */
export function useCallSelector(selectValue) {
  return useEmitterSelector(useAccountContext().calls, selectValue);
}

/** True from the first ring to the end of a call, while it owns the phone's audio session. */
export function useIsCallInProgress() {
  return useCallSelector((calls) => calls.isInProgress);
}

/** Returns `{ call, snapshot }`, both null when there is no call to show. */
export function useCurrentCall() {
  const call = useCallSelector((calls) => calls.current);
  const snapshot = useCallSelector((calls) => calls.current?.snapshot ?? null);
  return { call, snapshot };
}

/** Returns the contact fields of a call's other party. A dialled number has only `phoneE164`. */
export function useCallContact({ peerId, dialledNumber }) {
  const query = useCallback((db) => getContact(db, peerId), [peerId]);
  return useLiveQuery(query, CONTACT_TABLES).data ?? { phoneE164: dialledNumber };
}

/** Returns `startCall(peerId, media)`, which instead returns to a call that is in progress. */
export function useStartCall() {
  const context = useAccountContext();
  return (peerId, media) => {
    if (context.calls.isInProgress) openCallScreen();
    else context.budget.requestCall(media, () => placeCall(context, peerId, media));
  };
}
