import { useCallback, useSyncExternalStore } from 'react';

import { useAccountContext } from './use-runtime';

/** Returns `selectValue(context.calls)`, and renders again when that value changes. */
export function useCallSelector(selectValue) {
  const { calls } = useAccountContext();
  const subscribe = useCallback(
    (listener) => {
      calls.on('change', listener);
      return () => calls.off('change', listener);
    },
    [calls],
  );
  return useSyncExternalStore(subscribe, () => selectValue(calls));
}

/** True from the first ring to the end of a call, while it owns the phone's audio session. */
export function useIsCallInProgress() {
  return useCallSelector((calls) => calls.isInProgress);
}
