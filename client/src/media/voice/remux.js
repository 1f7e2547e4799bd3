import { encodeCaf, parseCaf } from './caf';
import { encodeOgg, parseOgg } from './ogg';
import { assertAudio } from './opus';

const OGG_MIME_TYPE = 'audio/ogg';
const AAC_MIME_TYPE = 'audio/mp4';

/** Returns a recorder's file as the `{ mime, bytes }` that are stored and sent. */
export function convertToWireFormat({ container, bytes }) {
  if (container === 'm4a') return { mime: AAC_MIME_TYPE, bytes };
  const stream = container === 'caf' ? parseCaf(bytes) : parseOgg(bytes);
  return { mime: OGG_MIME_TYPE, bytes: encodeOgg(stream) };
}

/** Returns a voice note as `{ container, bytes }` for a phone that plays `opusContainer`. */
export function convertToPlayableFormat({ mime, bytes }, opusContainer) {
  if (mime === AAC_MIME_TYPE) return { container: 'm4a', bytes };
  assertAudio(mime === OGG_MIME_TYPE, `mime is neither ${OGG_MIME_TYPE} nor ${AAC_MIME_TYPE}`);
  return {
    container: opusContainer,
    bytes: opusContainer === 'caf' ? encodeCaf(parseOgg(bytes)) : bytes,
  };
}
