import { getCalendars } from 'expo-localization';

import { getLocaleDirection } from './languages';
import { StorageError } from '../db/database';
import { isolateText } from '../utils/bidi-isolation';
import { countCalendarDays } from '../utils/dates';

const KB = 1000;
const MB = 1000 * KB;
const DAYS_PER_WEEK = 7;
const MINOR_UNIT_DIGITS = 2;
// By `uses24hourClock`. When that is null, the locale's own cycle applies.
const HOUR_CYCLES = { true: 'h23', false: 'h12' };

/** Returns the formatters for the BCP 47 tag `locale`. */
export function createFormatters(locale, t) {
  const hourCycle = HOUR_CYCLES[getCalendars()[0].uses24hourClock];
  const createDateFormat = (options) => new Intl.DateTimeFormat(locale, options);
  const timeOptions = { hour: 'numeric', minute: '2-digit', hourCycle };
  const timeFormat = createDateFormat(timeOptions);
  const dateTimeFormat = createDateFormat({ day: 'numeric', month: 'short', ...timeOptions });
  const weekdayFormat = createDateFormat({ weekday: 'long' });
  const dateFormat = createDateFormat({ day: 'numeric', month: 'short' });
  const yearDateFormat = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const monthFormat = createDateFormat({ month: 'long' });
  const integerFormat = new Intl.NumberFormat(locale);
  const twoDigitFormat = new Intl.NumberFormat(locale, { minimumIntegerDigits: 2 });
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  // After the phone's clock is set back, stored times lie in the future.
  const limitToNow = (time) => Math.min(time, Date.now());

  const formatNumber = (value) => integerFormat.format(value);

  const formatTime = (time) => timeFormat.format(limitToNow(time));

  const formatDate = (time) => dateFormat.format(time);

  const formatDateTime = (time) => dateTimeFormat.format(time);

  const formatMonth = (time) => monthFormat.format(time);

  function formatDay(time) {
    const ageDays = countCalendarDays(limitToNow(time), Date.now());
    if (ageDays === 0) return t('dates.today');
    if (ageDays === 1) return t('dates.yesterday');
    if (ageDays < DAYS_PER_WEEK) return weekdayFormat.format(time);
    const isThisYear = new Date(time).getFullYear() === new Date().getFullYear();
    return (isThisYear ? dateFormat : yearDateFormat).format(time);
  }

  function formatTimeOrDay(time) {
    return countCalendarDays(time, Date.now()) > 0 ? formatDay(time) : formatTime(time);
  }

  function formatDuration(totalSeconds) {
    const seconds = twoDigitFormat.format(Math.floor(totalSeconds % 60));
    return `${formatNumber(Math.floor(totalSeconds / 60))}:${seconds}`;
  }

  function formatBytes(byteCount) {
    const kilobytes = Math.ceil(byteCount / KB);
    if (kilobytes * KB < MB) return t('units.kilobytes', { value: formatNumber(kilobytes) });
    return t('units.megabytes', { value: decimalFormat.format(byteCount / MB) });
  }

  /** `amountMinor` is in hundredths of the ISO `currency`. */
  function formatMoney(amountMinor, currency) {
    const options = { style: 'currency', currency, minimumFractionDigits: MINOR_UNIT_DIGITS };
    const text = (amountMinor / 10 ** MINOR_UNIT_DIGITS).toLocaleString(locale, options);
    // Right-to-left text would draw a symbol such as US$ as $US.
    return getLocaleDirection(locale) === 'rtl' ? text.replace(/[A-Z]+[$£¥]/, isolateText) : text;
  }

  /** Returns the text under `errors.<error.code>`, or a general one. */
  function formatError(error) {
    const code = error instanceof StorageError ? 'storage' : error.code;
    const count = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return t([`errors.${code}`, 'errors.unknown'], { count });
  }

  return {
    formatBytes,
    formatDate,
    formatDateTime,
    formatDay,
    formatDuration,
    formatError,
    formatMoney,
    formatMonth,
    formatNumber,
    formatTime,
    formatTimeOrDay,
  };
}
