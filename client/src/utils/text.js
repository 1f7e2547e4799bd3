import { utf8ToBytes } from '@noble/hashes/utils.js';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export { countGraphemes };

const ARABIC_LETTER_PAIR = /^([\u0620-\u06D3])([\u0620-\u06D3])/;
const ZERO_WIDTH_NON_JOINER = '\u200C';
const DECIMAL_DIGIT = /\p{Nd}/u;

export function isWithinLimit(text, { maxLength, maxBytes }) {
  if (utf8ToBytes(text).length > maxBytes) return false;
  return text.length <= maxLength || countGraphemes(text) <= maxLength;
}

/** Trims `name` and replaces each run of whitespace and control characters with one space. */
export function normalizeName(name) {
  return name
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns the first grapheme of the first and the last word of `name`. */
export function getInitials(name) {
  const words = normalizeName(name).split(' ');
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => splitGraphemes(word).next().value ?? '')
    .join('')
    .replace(ARABIC_LETTER_PAIR, `$1${ZERO_WIDTH_NON_JOINER}$2`)
    .toUpperCase();
}

/** Replaces the decimal digits of every script with ASCII digits. */
export function normalizeDigits(text) {
  return text.replace(/\p{Nd}/gu, (digit) => {
    // Unicode encodes each script's digits as a contiguous run that starts at zero.
    const codePoint = digit.codePointAt(0);
    let offset = 0;
    while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
    return String(offset % 10);
  });
}
