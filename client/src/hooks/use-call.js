import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { useEmitterSelector } from './use-emitter-selector';
import { useAccountContext } from './use-runtime';
import { useContact } from './use-stored-contacts';
import { placeCall } from '../calls/outgoing-calls';

export const CALL_PATH = '/call';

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
  return useContact(peerId) ?? { phoneE164: dialledNumber };
}

/** Returns `startCall(peerId, media)`, which instead returns to a call that is in progress. */
export function useStartCall() {
  const context = useAccountContext();
  return (peerId, media) => {
    if (context.calls.isInProgress) openCallScreen();
    else context.budget.requestCall(media, () => placeCall(context, peerId, media));
  };
}
