import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { MediaError } from './errors';
import { eraseMp4Metadata } from './mp4-metadata';

const LOCATION = '+48.8584+002.2945';

function createBox(type, ...contents) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...contents].map((part) => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

test('a real MP4 loses its location and keeps its media data at the same offset', () => {
  const original = readFileSync(
    path.join(__dirname, '../../tests/fixtures/media/located-720p.mp4'),
  );
  const bytes = Buffer.from(original);
  eraseMp4Metadata(bytes);
  const mediaOffset = original.indexOf('mdat');
  expect([original.includes(LOCATION), bytes.includes(LOCATION)]).toEqual([true, false]);
  expect(bytes.subarray(mediaOffset).equals(original.subarray(mediaOffset))).toBe(true);
});

test.each(['udta', 'meta', 'uuid'])('a %s box in a track becomes a free box', (type) => {
  const createMovie = (box) => createBox('moov', createBox('trak', box));
  const bytes = createMovie(createBox(type, LOCATION));
  eraseMp4Metadata(bytes);
  expect(bytes).toEqual(createMovie(createBox('free', Buffer.alloc(LOCATION.length))));
});

test('a truncated file is refused, because its metadata cannot be found', () => {
  const bytes = createBox('moov', createBox('udta', LOCATION)).subarray(0, -1);
  expect(() => eraseMp4Metadata(bytes)).toThrow('media_unreadable');
});

test('any bytes, alone or in a container, give a result or a MediaError', () => {
  // Mostly zeros and ones, so that sizes are often plausible or have a special meaning.
  const byte = fc.oneof(fc.constant(0), fc.constantFrom(0, 1), fc.nat(255));
  fc.assert(
    fc.property(
      fc.array(byte, { maxLength: 40, size: 'max' }),
      fc.boolean(),
      (values, isNested) => {
        try {
          eraseMp4Metadata(isNested ? createBox('moov', values) : Uint8Array.from(values));
          return true;
        } catch (error) {
          return error instanceof MediaError;
        }
      },
    ),
    { numRuns: 2000 },
  );
});
