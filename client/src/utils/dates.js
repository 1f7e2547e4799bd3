import { DAY_MS } from '../constants/time';

function getStartOfDay(time) {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** Returns the number of local midnights between `earlierTime` and `laterTime`. */
export function countCalendarDays(earlierTime, laterTime) {
  return Math.round((getStartOfDay(laterTime) - getStartOfDay(earlierTime)) / DAY_MS);
}
