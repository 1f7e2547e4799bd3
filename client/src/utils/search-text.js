/** Folds case and accents, so that a substring match ignores them. */
export function normalizeSearchText(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}
