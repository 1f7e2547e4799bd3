export const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** Appended to a `localPath`, these name the files that are erased together with it. */
export const DERIVED_FILE_SUFFIXES = { partialChunk: '.part', poster: '.jpg' };

const MIME_TYPE_PATTERN = /^[\w.+-]{1,30}\/[\w.+-]{1,100}$/;

// iOS selects a decoder by the file's extension.
const EXTENSIONS_BY_MIME_TYPE = {
  'audio/mp4': 'm4a',
  'audio/ogg': 'ogg',
  'image/webp': 'webp',
  'video/mp4': 'mp4',
};

export function isMimeType(value) {
  return typeof value === 'string' && MIME_TYPE_PATTERN.test(value);
}

/** Returns the name under which an attachment is stored. No part of it is chosen by a peer. */
export function getLocalPath(messageId, mime) {
  return `${messageId}.${EXTENSIONS_BY_MIME_TYPE[mime] ?? 'bin'}`;
}
