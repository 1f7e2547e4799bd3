import { encode } from '@msgpack/msgpack';

import { encodeItemContent, MalformedItemError } from './item-codec';
import { decodeMessageFields, encodeMessageFields } from './message-codec';

const wireId = new Uint8Array(6);
const ATTACHMENT_FIELDS = [
  new Uint8Array(15),
  new Uint8Array(32),
  new Uint8Array(32),
  1000,
  'application/pdf',
  60,
];

test('a text has only its id and body', () => {
  const fields = encodeMessageFields({ wireId, kind: 'text', body: 'Hi', isForwarded: 0 });
  expect(encodeItemContent(null, fields)).toEqual(encode([null, wireId, 'Hi']));
});

test('a peer’s file name is sanitised on arrival', () => {
  const { details } = decodeMessageFields([wireId, null, 3, ['../a.pdf'], ATTACHMENT_FIELDS]);
  expect(details).toEqual({ fileName: '.._a.pdf', sizeBytes: 1000 });
});

test.each([
  ['an unknown kind', [99, [], ATTACHMENT_FIELDS]],
  ['a missing attachment', [3, ['a.pdf']]],
  ['a blob key that is text', [3, ['a.pdf'], ATTACHMENT_FIELDS.with(0, '../../users/me')]],
  ['a size above the limit', [3, ['a.pdf'], ATTACHMENT_FIELDS.with(3, 100_000_001)]],
  ['a MIME type with a line break', [3, ['a.pdf'], ATTACHMENT_FIELDS.with(4, 'a/b\nc')]],
  ['a photo without a width', [1, [0, 10, new Uint8Array(21)], ATTACHMENT_FIELDS]],
])('%s is malformed', (description, fields) => {
  expect(() => decodeMessageFields([wireId, null, ...fields])).toThrow(MalformedItemError);
});
