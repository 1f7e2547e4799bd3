// An envelope's plaintext is a MessagePack array.
//   Items:   [[sequence, kind, age in seconds, scope, ...fields], ...]
//   Receipt: [last applied sequence, last read sequence]
// `scope` is nil for the direct conversation.
import { decode, encode } from '@msgpack/msgpack';

import { SECOND_MS } from '../constants/time';

export class MalformedItemError extends Error {
  name = 'MalformedItemError';
}

export function isUnsignedInteger(value) {
  return Number.isSafeInteger(value) && value >= 0;
}

/** Throws a MalformedItemError that names `fieldName` unless `isValid`. */
export function assertField(isValid, fieldName) {
  if (!isValid) throw new MalformedItemError(`The item's ${fieldName} is invalid`);
}

/** Returns the MessagePack array in `plaintext`, or an empty one if it is malformed. */
export function decodeArray(plaintext) {
  try {
    const value = decode(plaintext, { maxArrayLength: plaintext.length });
    return Array.isArray(value) ? value : [];
  } catch {
    return [];
  }
}

/** Encodes what the outbox stores of an item. Trailing absent `fields` cost no bytes. */
export function encodeItemContent(scope, fields) {
  const fieldCount = fields.findLastIndex((field) => field !== null && field !== undefined) + 1;
  return encode([scope, ...fields.slice(0, fieldCount)]).slice();
}

export function encodeItems(outboxRows, now) {
  return encode(
    outboxRows.map(({ sequence, kind, createdAt, content }) => {
      const ageSeconds = Math.max(0, Math.floor((now - createdAt) / SECOND_MS));
      return [sequence, kind, ageSeconds, ...decode(content)];
    }),
  );
}

/** Returns the items that have a valid sequence. Their handlers validate `scope` and `fields`. */
export function decodeItems(plaintext, now) {
  return decodeArray(plaintext)
    .filter((item) => Array.isArray(item) && isUnsignedInteger(item[0]))
    .map(([sequence, kind, ageSeconds, scope = null, ...fields]) => {
      const ageMs = isUnsignedInteger(ageSeconds) ? ageSeconds * SECOND_MS : 0;
      return { sequence, kind, scope, fields, sentAt: Math.max(0, now - ageMs) };
    });
}

export function encodeReceipt({ lastAppliedSequence, lastReadSequence }) {
  return encode([lastAppliedSequence, lastReadSequence]);
}

/** Returns the receipt, or null if `plaintext` is malformed. */
export function decodeReceipt(plaintext) {
  const [lastAppliedSequence, lastReadSequence] = decodeArray(plaintext);
  const isValid = isUnsignedInteger(lastAppliedSequence) && isUnsignedInteger(lastReadSequence);
  return isValid ? { lastAppliedSequence, lastReadSequence } : null;
}
