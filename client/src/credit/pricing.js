// These figures are for display. The server computes the charge by the same rules.
const SECONDS_PER_MINUTE = 60;

export function countAffordableMinutes(amountMinor, rate) {
  return Math.max(0, Math.floor(amountMinor / rate.perMinuteMinor));
}

/** Returns the cost of a call whose timer shows `elapsedSeconds`, with the minute in progress. */
export function calculateRunningCost({ elapsedSeconds, maxDurationSeconds, perMinuteMinor }) {
  const billedSeconds = Math.min(elapsedSeconds + 1, maxDurationSeconds);
  return Math.ceil(billedSeconds / SECONDS_PER_MINUTE) * perMinuteMinor;
}
