import fc from 'fast-check';

import { encodeCaf, parseCaf } from './caf';
import { encodeOgg, parseOgg } from './ogg';
import { InvalidAudioError, MAX_PACKET_COUNT } from './opus';
import { convertToPlayableFormat, convertToWireFormat } from './remux';
import { readToneRecording } from '../../../../dev/testing/voice-notes';

const TONE_SECONDS = 8;

// Lengths around a multiple of 255 exercise Ogg's lacing.
const packetLengths = fc.oneof(
  fc.integer({ min: 2, max: 7680 }),
  fc.constantFrom(254, 255, 256, 510),
);
// A second byte of 2 is a valid frame count for every TOC byte.
const packets = fc
  .tuple(fc.nat(255), packetLengths)
  .map(([tocByte, length]) => new Uint8Array(length).fill(2).fill(tocByte, 0, 1));
const streams = fc.record({
  channelCount: fc.constantFrom(1, 2),
  preSkip: fc.nat(0xffff),
  packets: fc.array(packets, { minLength: 1, maxLength: 60, size: 'max' }),
});

/** Jest compares strings much faster than typed arrays. */
function serializeStream(stream) {
  return {
    ...stream,
    packets: stream.packets.map((packet) => Buffer.from(packet).toString('hex')),
  };
}

function generateCorruptedFiles(file) {
  const offsets = fc.oneof(fc.nat(150), fc.nat(file.length - 1));
  const lengths = fc.oneof(fc.constant(file.length), fc.nat(file.length));
  return fc.tuple(fc.array(fc.tuple(offsets, fc.nat(255))), lengths).map(([edits, length]) => {
    const bytes = file.slice();
    for (const [offset, value] of edits) bytes[offset] = value;
    return bytes.subarray(0, length);
  });
}

describe.each([
  { container: 'ogg', parse: parseOgg, encode: encodeOgg },
  { container: 'caf', parse: parseCaf, encode: encodeCaf },
])('$container', ({ container, parse, encode }) => {
  const toneStream = parse(readToneRecording(container).bytes);

  function expectRoundTrip(stream) {
    expect(serializeStream(parse(encode(stream)))).toEqual(serializeStream(stream));
  }

  function expectStreamOrRefusal(bytes) {
    let stream;
    try {
      stream = parse(bytes);
    } catch (error) {
      expect(error).toBeInstanceOf(InvalidAudioError);
      return;
    }
    expectRoundTrip(stream);
  }

  test('any stream survives a round trip', () => {
    fc.assert(fc.property(streams, expectRoundTrip));
  });

  test('arbitrary bytes after any prefix of a valid file are parsed or refused', () => {
    const file = encode(toneStream);
    const inputs = fc
      .tuple(fc.nat(150), fc.uint8Array({ maxLength: 2000, size: 'max' }))
      .map(([prefixLength, suffix]) =>
        Uint8Array.from([...file.subarray(0, prefixLength), ...suffix]),
      );
    fc.assert(fc.property(inputs, expectStreamOrRefusal), { numRuns: 300 });
  });

  test('a corrupted or truncated file is parsed or refused', () => {
    const file = encode({ ...toneStream, packets: toneStream.packets.slice(0, 60) });
    fc.assert(fc.property(generateCorruptedFiles(file), expectStreamOrRefusal), { numRuns: 1000 });
  });

  test('a file with too many packets is refused', () => {
    const tinyPackets = new Array(MAX_PACKET_COUNT + 1).fill(Uint8Array.of(0x08));
    expect(() => parse(encode({ ...toneStream, packets: tinyPackets }))).toThrow(
      'MAX_PACKET_COUNT',
    );
  });

  test('a recording is sent with less than 1 kbps of framing', () => {
    const { bytes } = convertToWireFormat(readToneRecording(container));
    const framingBytes = bytes.length - Buffer.concat(toneStream.packets).length;
    expect((framingBytes * 8) / TONE_SECONDS).toBeLessThan(1000);
  });
});

test('an Android recording reaches an iPhone with the packets that ffmpeg copies to CAF', () => {
  const { bytes } = convertToPlayableFormat(convertToWireFormat(readToneRecording('ogg')), 'caf');
  const expectedStream = serializeStream(parseCaf(readToneRecording('caf').bytes));
  expect(serializeStream(parseCaf(bytes)).packets).toEqual(expectedStream.packets);
});

test('an Ogg recording that ends inside a page keeps its complete packets', () => {
  const { bytes } = readToneRecording('ogg');
  expect(parseOgg(bytes.subarray(0, -1)).packets).toHaveLength(parseOgg(bytes).packets.length - 1);
});

test('an AAC recording is sent and played unchanged', () => {
  const recording = { container: 'm4a', bytes: Uint8Array.of(1, 2, 3) };
  const note = convertToWireFormat(recording);
  expect(note.mime).toBe('audio/mp4');
  expect(convertToPlayableFormat(note, 'caf')).toEqual(recording);
});

test('a note with another MIME type does not reach the player', () => {
  const note = { mime: 'application/x-mpegurl', bytes: Uint8Array.of(1) };
  expect(() => convertToPlayableFormat(note, 'ogg')).toThrow(InvalidAudioError);
});
