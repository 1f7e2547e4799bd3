import { useEffect, useState } from 'react';

import { SECOND_MS } from '../constants/time';

function createCountdown(seconds) {
  return { endTime: Date.now() + seconds * SECOND_MS, remainingSeconds: seconds };
}

/** Returns `[remainingSeconds, startCountdown(seconds)]`. Time in the background counts. */
export function useCountdown(initialSeconds = 0) {
  const [countdown, setCountdown] = useState(() => createCountdown(initialSeconds));

  useEffect(() => {
    if (countdown.remainingSeconds === 0) return undefined;
    const timer = setTimeout(() => {
      const remainingSeconds = Math.max(0, Math.ceil((countdown.endTime - Date.now()) / SECOND_MS));
      setCountdown({ ...countdown, remainingSeconds });
    }, SECOND_MS);
    return () => clearTimeout(timer);
  }, [countdown]);

  return [countdown.remainingSeconds, (seconds) => setCountdown(createCountdown(seconds))];
}
