import { useCallback, useSyncExternalStore } from 'react';

/** Returns `selectValue(emitter)`, and renders again when a 'change' event alters that value. */
export function useEmitterSelector(emitter, selectValue) {
  const subscribe = useCallback(
    (listener) => {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
    [emitter],
  );
  return useSyncExternalStore(subscribe, () => selectValue(emitter));
}
