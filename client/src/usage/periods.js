// A period is `{ start, end }`: two local midnights as Dates, of which `end` is excluded.

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Returns the local date of `time` as YYYY-MM-DD. */
export function getDayKey(time) {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padTwoDigits).join('-');
}

/** Returns the period that contains `time`. A month without `renewalDay` uses its last day. */
export function getMonthlyPeriod(time, renewalDay = 1) {
  const date = new Date(time);

  function getRenewalDate(monthOffset) {
    const month = date.getMonth() + monthOffset;
    const dayCount = new Date(date.getFullYear(), month + 1, 0).getDate();
    return new Date(date.getFullYear(), month, Math.min(renewalDay, dayCount));
  }

  const monthOffset = getRenewalDate(0) <= date ? 0 : -1;
  return { start: getRenewalDate(monthOffset), end: getRenewalDate(monthOffset + 1) };
}
