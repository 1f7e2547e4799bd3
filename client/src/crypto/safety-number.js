import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { splitIntoBatches } from '../utils/arrays';

const VERSION_LABEL = 'PIPIT-SAFETY-1';
const GROUPS_PER_USER = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

function computeFingerprint({ userId, phoneE164, publicKey }) {
  const label = utf8ToBytes(`${VERSION_LABEL}:${userId}:${phoneE164}:`);
  const hash = sha256(concatBytes(label, publicKey));
  return splitIntoBatches([...hash], BYTES_PER_GROUP)
    .slice(0, GROUPS_PER_USER)
    .map((bytes) => bytes.reduce((value, byte) => value * 256 + byte) % 10 ** DIGITS_PER_GROUP)
    .map((value) => String(value).padStart(DIGITS_PER_GROUP, '0'))
    .join('');
}

/**
 * Returns the 60 digits of two `{ userId, phoneE164, publicKey }`, the same in either order. Each
 * user has their own 30, so a forged key needs a second preimage and not just a collision.
 */
export function computeSafetyNumber(firstUser, secondUser) {
  return [firstUser, secondUser].map(computeFingerprint).sort().join('');
}

export function splitSafetyNumber(safetyNumber) {
  return splitIntoBatches([...safetyNumber], DIGITS_PER_GROUP).map((digits) => digits.join(''));
}

export function encodeQrPayload(safetyNumber) {
  return `${VERSION_LABEL}:${safetyNumber}`;
}

/** Returns 'match', 'mismatch', or 'invalid' if `payload` holds no safety number. */
export function compareQrPayload(payload, safetyNumber) {
  if (!payload.startsWith(`${VERSION_LABEL}:`)) return 'invalid';
  return payload === encodeQrPayload(safetyNumber) ? 'match' : 'mismatch';
}
