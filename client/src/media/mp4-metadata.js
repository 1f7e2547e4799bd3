import { utf8ToBytes } from '@noble/hashes/utils.js';

import { MediaError } from './errors';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'minf', 'moof', 'traf'];
// Cameras write a location into each of these.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];

function readBox(bytes, start, parentEnd) {
  const view = new DataView(bytes.buffer, bytes.byteOffset + start, parentEnd - start);
  const declaredSize = view.getUint32(0);
  const isLarge = declaredSize === 1 && view.byteLength >= LARGE_HEADER_BYTES;
  const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
  // A size of 1 means that a 64-bit size follows, and 0 that the box fills its parent.
  const size = isLarge
    ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
    : declaredSize || view.byteLength;
  if (size < headerBytes || size > view.byteLength) throw new MediaError('media_unreadable');
  const type = String.fromCharCode(...bytes.subarray(start + 4, start + HEADER_BYTES));
  return { type, contentStart: start + headerBytes, end: start + size };
}

/** Turns the metadata boxes of an MP4 into zero-filled `free` boxes, which keeps every offset. */
export function eraseMp4Metadata(bytes, start = 0, end = bytes.length) {
  let offset = start;
  while (end - offset >= HEADER_BYTES) {
    const box = readBox(bytes, offset, end);
    if (CONTAINER_TYPES.includes(box.type)) eraseMp4Metadata(bytes, box.contentStart, box.end);
    if (METADATA_TYPES.includes(box.type)) {
      bytes.set(utf8ToBytes('free'), offset + 4);
      bytes.fill(0, box.contentStart, box.end);
    }
    offset = box.end;
  }
}
