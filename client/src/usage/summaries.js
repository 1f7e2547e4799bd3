// Figures that are derived from a UsageMeter's snapshot.
import { getDayKey, getMonthlyPeriod } from './periods';
import { sumBytes, sumTraffic } from './traffic';

export const CATEGORIES = ['messages', 'media', 'calls'];

const WARNING_RATIO = 0.8;

function selectCounters(counters, { start, end }) {
  const [startDay, endDay] = [start, end].map(getDayKey);
  return counters.filter(({ day }) => day >= startDay && day < endDay);
}

const selectMetered = (counters) => counters.filter(({ isMetered }) => isMetered);

const getDayOfMonth = ({ day }) => Number(day.slice(-2));

function summarizeCounters(counters) {
  const entries = CATEGORIES.map((name) => [
    name,
    sumTraffic(counters.filter(({ category }) => category === name)),
  ]);
  return { totalBytes: sumBytes(counters), categories: Object.fromEntries(entries) };
}

/**
 * Returns the calendar month's figures, with an entry in `days` for each day up to today.
 * `firstDay` is later than 1 in the month of the sign-in or of a reset.
 */
export function summarizeMonth({ time, counters }) {
  const period = getMonthlyPeriod(time);
  const monthCounters = selectCounters(counters, period);
  const today = new Date(time).getDate();
  const hasEarlierCounters = counters.some(({ day }) => day < getDayKey(period.start));
  const firstDay = hasEarlierCounters ? 1 : Math.min(today, ...monthCounters.map(getDayOfMonth));
  const summary = summarizeCounters(monthCounters);
  return {
    ...summary,
    start: period.start,
    firstDay,
    bytesPerDay: summary.totalBytes / (today - firstDay + 1),
    metered: sumTraffic(selectMetered(monthCounters)),
    days: Array.from({ length: today }, (_, index) =>
      summarizeCounters(monthCounters.filter((counter) => getDayOfMonth(counter) === index + 1)),
    ),
  };
}

function getBudgetLevel(usedRatio) {
  if (usedRatio >= 1) return 'exhausted';
  return usedRatio >= WARNING_RATIO ? 'warning' : 'normal';
}

/** Returns `{ period, limitBytes, usedBytes, level }`, or null without a budget. */
export function summarizeBudget({ time, counters }, { budgetBytes, budgetRenewalDay }) {
  if (budgetBytes === null) return null;
  const period = getMonthlyPeriod(time, budgetRenewalDay);
  const usedBytes = sumBytes(selectMetered(selectCounters(counters, period)));
  return {
    period,
    limitBytes: budgetBytes,
    usedBytes,
    level: getBudgetLevel(usedBytes / budgetBytes),
  };
}
