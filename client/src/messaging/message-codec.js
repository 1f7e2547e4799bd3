// The fields of a message item: [wireId, body, kind code, details]. A text omits the last two.
import { WIRE_ID_LENGTH } from './constants';
import { assertField } from './item-codec';
import { MESSAGE_TEXT_LIMIT } from '../constants/limits';
import { isWithinLimit } from '../utils/text';

export function isWireId(value) {
  return value instanceof Uint8Array && value.length === WIRE_ID_LENGTH;
}

export function encodeMessageFields(message) {
  return [message.wireId, message.body];
}

/** Returns `{ wireId, kind, body }`, or throws a MalformedItemError. */
export function decodeMessageFields([wireId, body, kindCode = null]) {
  assertField(isWireId(wireId), 'wireId');
  assertField(kindCode === null, 'message kind');
  assertField(typeof body === 'string' && isWithinLimit(body, MESSAGE_TEXT_LIMIT), 'body');
  return { wireId, kind: 'text', body };
}
