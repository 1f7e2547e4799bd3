import { assertField, isUnsignedInteger } from '../messaging/item-codec';

/** A sticker travels as its index in this list, so the list is append-only. */
export const STICKER_NAMES = [
  'hello',
  'happy',
  'laughing',
  'love',
  'thanks',
  'cool',
  'party',
  'thinking',
  'surprised',
  'sad',
  'angry',
  'sleepy',
];

export const STICKER_MESSAGE_KIND = {
  code: 5,
  hasAttachment: false,
  encodeDetails: ({ name }) => [STICKER_NAMES.indexOf(name)],
  decodeDetails([index]) {
    assertField(isUnsignedInteger(index) && index < STICKER_NAMES.length, 'sticker index');
    return { name: STICKER_NAMES[index] };
  },
};
