// The fields of a message item: [wireId, body, kind code, details, attachment, quote, isForwarded].
// A plain text has only the first two. For other kinds, `body` is an optional caption.
import { WIRE_ID_LENGTH } from './constants';
import { assertField } from './item-codec';
import { decodeMessageReference, encodeMessageReference } from './message-reference';
import { MESSAGE_TEXT_LIMIT } from '../constants/limits';
import { decodeAttachment, encodeAttachment } from '../media/attachment-codec';
import { LOCATION_MESSAGE_KIND } from '../media/location';
import { MEDIA_MESSAGE_KINDS } from '../media/message-kinds';
import { STICKER_MESSAGE_KIND } from '../media/stickers';
import { VOICE_MESSAGE_KIND } from '../media/voice/message-kind';
import { hasByteLength } from '../utils/bytes';
import { isWithinLimit } from '../utils/text';

/** `{ code, hasAttachment, encodeDetails(details), decodeDetails(fields) }` by kind. */
const MESSAGE_KINDS = {
  ...MEDIA_MESSAGE_KINDS,
  voice: VOICE_MESSAGE_KIND,
  sticker: STICKER_MESSAGE_KIND,
  location: LOCATION_MESSAGE_KIND,
};

const CONTENT_FIELD_COUNT = 5;

export function isWireId(value) {
  return hasByteLength(value, WIRE_ID_LENGTH);
}

export function isMessageText(value) {
  return typeof value === 'string' && isWithinLimit(value, MESSAGE_TEXT_LIMIT);
}

function encodeContent({ wireId, body = null, kind, details, attachment, sentAt }) {
  if (kind === 'text') return [wireId, body, null, null, null];
  const { code, encodeDetails, hasAttachment } = MESSAGE_KINDS[kind];
  const attachmentFields = hasAttachment ? encodeAttachment(attachment, sentAt) : null;
  return [wireId, body, code, encodeDetails(details), attachmentFields];
}

function decodeContent([wireId, body, code = null, detailFields, attachmentFields]) {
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

/** The trailing null fields are not sent. */
export function encodeMessageFields(message) {
  const { quotedSenderId: senderId, quotedWireId: wireId, isForwarded } = message;
  const quote = wireId ? encodeMessageReference({ senderId, wireId }) : null;
  return [...encodeContent(message), quote, isForwarded ? true : null];
}

/**
 * Returns `{ wireId, kind, body, details?, attachment?, quotedSenderId?, quotedWireId?,
 * isForwarded }`, or throws a MalformedItemError.
 */
export function decodeMessageFields(fields) {
  const [quote = null, isForwarded] = fields.slice(CONTENT_FIELD_COUNT);
  const reference = quote === null ? null : decodeMessageReference(quote);
  return {
    ...decodeContent(fields),
    quotedSenderId: reference?.senderId,
    quotedWireId: reference?.wireId,
    isForwarded: isForwarded === true,
  };
}
