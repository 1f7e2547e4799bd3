import { getDayKey, getMonthlyPeriod } from './periods';

test.each([
  ['2027-03-24T12:00', 1, '2027-03-01', '2027-04-01'],
  ['2027-03-15T00:00', 15, '2027-03-15', '2027-04-15'],
  ['2027-01-14T23:59', 15, '2026-12-15', '2027-01-15'],
  ['2027-02-27T12:00', 31, '2027-01-31', '2027-02-28'],
  ['2027-02-28T12:00', 31, '2027-02-28', '2027-03-31'],
  ['2028-03-01T12:00', 30, '2028-02-29', '2028-03-30'],
])('%s with renewal day %i lies between %s and %s', (time, renewalDay, ...expectedDays) => {
  const { start, end } = getMonthlyPeriod(new Date(time).getTime(), renewalDay);
  expect([start, end].map(getDayKey)).toEqual(expectedDays);
});
