import { normalizeDigits } from '../utils/text';

export const BYTES_PER_MB = 1_000_000;
export const MAX_BUDGET_MB = 1_000_000;
export const MAX_RENEWAL_DAY = 31;

// Digits, optionally in groups of three with any locale's separator.
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([\s,.'’٬]\d{3})+)$/;

/** Returns the integer from 1 to `maxValue` that `text` holds, or null. */
export function parsePositiveInteger(text, maxValue) {
  const normalizedText = normalizeDigits(text)
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (!INTEGER_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText.replace(/\D/g, ''));
  return value >= 1 && value <= maxValue ? value : null;
}
