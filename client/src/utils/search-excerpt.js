import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { normalizeSearchText } from './search-text';

const MAX_LEADING_GRAPHEMES = 14;

/** Returns the least index up to `maxIndex` at which the monotonic `predicate` holds. */
function findLowerBound(maxIndex, predicate) {
  let low = 0;
  let high = maxIndex;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Splits `text` into `{ before, match, after }` at the first match of `query`, on one line and with
 * `before` shortened. Without a match, `after` is the whole text.
 */
export function createSearchExcerpt(text, query) {
  const searchText = normalizeSearchText(query).trim();
  const graphemes = [...splitGraphemes(text.replace(/\s+/g, ' '))];
  const joinRange = (start, end) => graphemes.slice(start, end).join('');
  const hasMatch = (start, end) => normalizeSearchText(joinRange(start, end)).includes(searchText);
  if (!hasMatch(0)) return { before: '', match: '', after: joinRange(0) };

  // Folding changes lengths, so an index into the folded text does not apply to `text`.
  const end = findLowerBound(graphemes.length, (index) => hasMatch(0, index));
  const start = findLowerBound(end, (index) => !hasMatch(index + 1, end));
  const before =
    start > MAX_LEADING_GRAPHEMES
      ? `…${joinRange(start - MAX_LEADING_GRAPHEMES, start).replace(/^\S* /, '')}`
      : joinRange(0, start);
  return { before, match: joinRange(start, end), after: joinRange(end) };
}
