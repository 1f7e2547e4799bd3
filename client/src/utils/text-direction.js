// A letter, or one of the marks LRM, RLM and ALM.
const STRONG_CHARACTER = /[\p{L}\u200E\u200F\u061C]/u;
// RLM, and the blocks that Unicode reserves for right-to-left scripts.
const RTL_CHARACTER =
  /[\u200F\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Returns 'rtl' or 'ltr' by the first strong character of `text`, and 'ltr' without one. */
export function getTextDirection(text) {
  const [strongCharacter = ''] = STRONG_CHARACTER.exec(text) ?? [];
  return RTL_CHARACTER.test(strongCharacter) ? 'rtl' : 'ltr';
}
