import { readFileSync } from 'node:fs';
import path from 'node:path';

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
