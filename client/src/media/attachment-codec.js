// The attachment field of a message: [blobKey, encKey, sha256, size, MIME type, lifetime].
// The lifetime is the seconds from the message's `sentAt` until the blob expires.
import {
  BLOB_KEY_BYTES,
  ENCRYPTION_KEY_BYTES,
  HASH_BYTES,
  MAX_ATTACHMENT_BYTES,
} from './constants';
import { isMimeType } from './file-types';
import { SECOND_MS } from '../constants/time';
import { assertField, isUnsignedInteger } from '../messaging/item-codec';
import { hasByteLength } from '../utils/bytes';

export function encodeAttachment({ blobKey, encKey, sha256, sizeBytes, mime, expiresAt }, sentAt) {
  const lifetimeSeconds = Math.max(0, Math.floor((expiresAt - sentAt) / SECOND_MS));
  return [blobKey, encKey, sha256, sizeBytes, mime, lifetimeSeconds];
}

export function decodeAttachment(fields) {
  assertField(Array.isArray(fields), 'attachment');
  const [blobKey, encKey, sha256, sizeBytes, mime, lifetimeSeconds] = fields;
  assertField(hasByteLength(blobKey, BLOB_KEY_BYTES), 'blobKey');
  assertField(hasByteLength(encKey, ENCRYPTION_KEY_BYTES), 'encKey');
  assertField(hasByteLength(sha256, HASH_BYTES), 'sha256');
  assertField(
    isUnsignedInteger(sizeBytes) && sizeBytes > 0 && sizeBytes <= MAX_ATTACHMENT_BYTES,
    'sizeBytes',
  );
  assertField(isMimeType(mime), 'mime');
  assertField(isUnsignedInteger(lifetimeSeconds) && lifetimeSeconds < 2 ** 32, 'lifetime');
  return { blobKey, encKey, sha256, sizeBytes, mime, lifetimeMs: lifetimeSeconds * SECOND_MS };
}
