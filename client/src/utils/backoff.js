import { MINUTE_MS, SECOND_MS } from '../constants/time';

/** Returns 2, 4, 8 … 60 seconds, in milliseconds, for a `failureCount` of 1, 2, 3 … */
export function getBackoffMs(failureCount) {
  return Math.min(2 ** failureCount * SECOND_MS, MINUTE_MS);
}
