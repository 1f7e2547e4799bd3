import { useCallback, useSyncExternalStore } from 'react';

import { useAccountContext } from './use-runtime';
import { MUTE_DURATIONS_MS } from '../messaging/conversations/local-state';

/** Returns whether the conversation is muted, and renders again when its mute expires. */
export function useIsMuted(conversation) {
  const { clock } = useAccountContext();
  const mutedUntil = conversation.mutedUntil ?? 0;
  const subscribe = useCallback(
    (listener) => {
      const remainingMs = mutedUntil - clock.now();
      if (remainingMs <= 0 || remainingMs > MUTE_DURATIONS_MS.week) return () => {};
      const timer = clock.setTimeout(listener, remainingMs);
      return () => clock.clearTimeout(timer);
    },
    [clock, mutedUntil],
  );
  return useSyncExternalStore(subscribe, () => mutedUntil > clock.now());
}
