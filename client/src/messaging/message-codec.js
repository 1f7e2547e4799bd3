// The fields of a message item: [wireId, body, kind code, details, attachment].
// A text has only the first two. For other kinds, `body` is an optional caption.
import { WIRE_ID_LENGTH } from './constants';
import { assertField } from './item-codec';
import { MESSAGE_TEXT_LIMIT } from '../constants/limits';
import { decodeAttachment, encodeAttachment } from '../media/attachment-codec';
import { LOCATION_MESSAGE_KIND } from '../media/location';
import { MEDIA_MESSAGE_KINDS } from '../media/message-kinds';
import { STICKER_MESSAGE_KIND } from '../media/stickers';
import { VOICE_MESSAGE_KIND } from '../media/voice/message-kind';
import { isWithinLimit } from '../utils/text';

/** `{ code, hasAttachment, encodeDetails(details), decodeDetails(fields) }` by kind. */
const MESSAGE_KINDS = {
  ...MEDIA_MESSAGE_KINDS,
  voice: VOICE_MESSAGE_KIND,
  sticker: STICKER_MESSAGE_KIND,
  location: LOCATION_MESSAGE_KIND,
};

export function isWireId(value) {
  return value instanceof Uint8Array && value.length === WIRE_ID_LENGTH;
}

function isMessageText(value) {
  return typeof value === 'string' && isWithinLimit(value, MESSAGE_TEXT_LIMIT);
}

export function encodeMessageFields({ wireId, body = null, kind, details, attachment, sentAt }) {
  if (kind === 'text') return [wireId, body];
  const { code, encodeDetails, hasAttachment } = MESSAGE_KINDS[kind];
  const attachmentFields = hasAttachment ? encodeAttachment(attachment, sentAt) : null;
  return [wireId, body, code, encodeDetails(details), attachmentFields];
}

/** Returns `{ wireId, kind, body, details?, attachment? }`, or throws a MalformedItemError. */
export function decodeMessageFields([wireId, body, code = null, detailFields, attachmentFields]) {
  assertField(isWireId(wireId), 'wireId');
  if (code === null) {
    assertField(isMessageText(body), 'body');
    return { wireId, kind: 'text', body };
  }
  const kind = Object.keys(MESSAGE_KINDS).find((name) => MESSAGE_KINDS[name].code === code);
  assertField(kind, 'message kind');
  assertField(body === null || isMessageText(body), 'body');
  assertField(Array.isArray(detailFields), 'details');
  const { decodeDetails, hasAttachment } = MESSAGE_KINDS[kind];
  const details = decodeDetails(detailFields);
  if (!hasAttachment) return { wireId, kind, body, details };
  const attachment = decodeAttachment(attachmentFields);
  const { sizeBytes } = attachment;
  return { wireId, kind, body, details: { ...details, sizeBytes }, attachment };
}
