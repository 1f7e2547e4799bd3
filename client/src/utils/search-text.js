import { normalizeDigits } from './text';

// Marks that writers may omit. Other marks, such as Indic vowel signs and kana voicing marks,
// distinguish words and are kept.
const OPTIONAL_MARKS = new RegExp(
  [
    '[\\u0300-\\u036f]', // Latin, Greek and Cyrillic accents
    '[\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c7]', // Hebrew points
    '[\\u064b-\\u065f\\u0670\\u0640]', // Arabic vowels, hamza and tatweel
    '\\u093c', // Devanagari nukta
    '[\\ufe00-\\ufe0f]', // Variation selectors
    '\\p{Cf}', // Joiners, direction marks and the soft hyphen
  ].join('|'),
  'gu',
);

// The decompositions of й, ў and ї, which are separate letters and not accented ones.
const DECOMPOSED_CYRILLIC_LETTERS = /[иу]\u0306|і\u0308/g;

// Equivalences that Unicode decomposition does not cover.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  '\u0671': '\u0627', // Alef wasla: alef
  '\u0629': '\u0647', // Teh marbuta: heh
  '\u0649': '\u064a', // Alef maksura: yeh
  '\u06cc': '\u064a', // Farsi yeh: yeh
  '\u06a9': '\u0643', // Keheh: kaf
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Folds case, accents, digits and white space, so that a substring match ignores them.
 * `messages.searchText` stores the result, so a change here requires rebuilding that column.
 */
export function normalizeSearchText(text) {
  return normalizeDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(DECOMPOSED_CYRILLIC_LETTERS, (letter) => letter.normalize('NFC'))
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC');
}
