// A reference names a message of any author: 6 bytes of the author's id, then the wireId.
import { concatBytes } from '@noble/hashes/utils.js';
import { base64url } from '@scure/base';

import { USER_ID_LENGTH, WIRE_ID_LENGTH } from './constants';
import { assertField } from './item-codec';
import { hasByteLength } from '../utils/bytes';

const REFERENCE_LENGTH = USER_ID_LENGTH + WIRE_ID_LENGTH;

export function encodeMessageReference({ senderId, wireId }) {
  return concatBytes(base64url.decode(senderId), wireId);
}

/** Returns `{ senderId, wireId }`, or throws a MalformedItemError. */
export function decodeMessageReference(bytes) {
  assertField(hasByteLength(bytes, REFERENCE_LENGTH), 'reference');
  return {
    senderId: base64url.encode(bytes.subarray(0, USER_ID_LENGTH)),
    wireId: bytes.slice(USER_ID_LENGTH),
  };
}
