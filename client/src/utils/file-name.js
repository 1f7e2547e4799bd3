import { utf8ToBytes } from '@noble/hashes/utils.js';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_FILE_NAME_BYTES = 255;
const DEFAULT_FILE_NAME = 'file';
// Path separators, and the characters that Android's shared storage refuses.
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}]/gu;
// These can disguise an extension, by showing "gpj.apk" as "kpa.jpg".
const BIDI_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const EXTENSION = /.(\.[\p{L}\p{N}]{1,16})$/u;

/** Returns the extension with its dot, or '' if `fileName` has none. */
export function getFileExtension(fileName) {
  return EXTENSION.exec(fileName)?.[1] ?? '';
}

function truncateToBytes(text, maxBytes) {
  let truncated = '';
  let byteCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    byteCount += utf8ToBytes(grapheme).length;
    if (byteCount > maxBytes) break;
    truncated += grapheme;
  }
  return truncated;
}

/** Returns `fileName` as one path segment of at most 255 bytes, with its extension. */
export function sanitizeFileName(fileName) {
  const name = fileName
    .toWellFormed()
    .replace(BIDI_CONTROLS, '')
    .trim()
    .replace(RESERVED_CHARACTERS, '_');
  const extension = getFileExtension(name);
  const stem = name.slice(0, name.length - extension.length);
  const maxStemBytes = MAX_FILE_NAME_BYTES - utf8ToBytes(extension).length;
  const truncatedStem = truncateToBytes(stem, maxStemBytes);
  return (/^\.*$/.test(truncatedStem) ? DEFAULT_FILE_NAME : truncatedStem) + extension;
}
