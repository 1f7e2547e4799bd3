import { base64 } from '@scure/base';

import { assertField, isUnsignedInteger } from '../messaging/item-codec';
import { sanitizeFileName } from '../utils/file-name';

const MIN_THUMB_HASH_BYTES = 5;
const MAX_THUMB_HASH_BYTES = 32;

function encodePicture({ width, height, thumbHash }) {
  return [width, height, base64.decode(thumbHash)];
}

function decodePicture([width, height, thumbHash]) {
  assertField(isUnsignedInteger(width) && width > 0, 'width');
  assertField(isUnsignedInteger(height) && height > 0, 'height');
  assertField(
    thumbHash instanceof Uint8Array &&
      thumbHash.length >= MIN_THUMB_HASH_BYTES &&
      thumbHash.length <= MAX_THUMB_HASH_BYTES,
    'thumbHash',
  );
  return { width, height, thumbHash: base64.encode(thumbHash) };
}

export const MEDIA_MESSAGE_KINDS = {
  image: {
    code: 1,
    hasAttachment: true,
    encodeDetails: encodePicture,
    decodeDetails: decodePicture,
  },
  video: {
    code: 2,
    hasAttachment: true,
    encodeDetails: (details) => [details.durationSec, ...encodePicture(details)],
    decodeDetails([durationSec, ...pictureFields]) {
      assertField(isUnsignedInteger(durationSec), 'durationSec');
      return { durationSec, ...decodePicture(pictureFields) };
    },
  },
  document: {
    code: 3,
    hasAttachment: true,
    encodeDetails: ({ fileName }) => [fileName],
    decodeDetails([fileName]) {
      assertField(typeof fileName === 'string', 'fileName');
      return { fileName: sanitizeFileName(fileName) };
    },
  },
};
