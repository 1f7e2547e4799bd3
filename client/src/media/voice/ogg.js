// Ogg Opus (RFC 3533 and RFC 7845): the wire format, and what Android records and plays.
import { createView, utf8ToBytes } from '@noble/hashes/utils.js';

import { ByteReader, hasSignature, joinBytes } from './bytes';
import {
  assertAudio,
  countPacketSamples,
  MAX_PACKET_COUNT,
  OPUS_SAMPLE_RATE,
  validateOpusStream,
} from './opus';

const PAGE_HEADER_LENGTH = 27;
const PageOffset = { FLAGS: 5, GRANULE: 6, SEQUENCE: 18, CHECKSUM: 22, SEGMENT_COUNT: 26 };
const PageFlag = { FIRST: 2, LAST: 4 };
const MAX_SEGMENT_LENGTH = 255;
const MAX_SEGMENT_COUNT = 255;

const ID_HEADER_LENGTH = 19;
const IdOffset = { VERSION: 8, CHANNEL_COUNT: 9, PRE_SKIP: 10, SAMPLE_RATE: 12 };
const EMPTY_COMMENT_HEADER = joinBytes([utf8ToBytes('OpusTags'), new Uint8Array(8)]);

// Ogg's CRC-32 is not zlib's: it is unreflected, and its initial value is 0.
const CRC_TABLE = Int32Array.from({ length: 256 }, (_, index) => {
  let remainder = index << 24;
  for (let bit = 0; bit < 8; bit += 1) {
    remainder = remainder < 0 ? (remainder << 1) ^ 0x04c11db7 : remainder << 1;
  }
  return remainder;
});

function computeChecksum(page) {
  let checksum = 0;
  for (let index = 0; index < page.length; index += 1) {
    checksum = (checksum << 8) ^ CRC_TABLE[(checksum >>> 24) ^ page[index]];
  }
  return checksum;
}

/** Calls `onSegment` for each complete segment. An interrupted recording ends inside a page. */
function readSegments(bytes, onSegment) {
  const reader = new ByteReader(bytes);
  while (reader.remainingLength >= PAGE_HEADER_LENGTH) {
    const header = reader.readBytes(PAGE_HEADER_LENGTH);
    assertAudio(hasSignature(header, 'OggS'), 'A page does not start with "OggS"');
    const segmentCount = header[PageOffset.SEGMENT_COUNT];
    if (segmentCount > reader.remainingLength) return;
    for (const segmentLength of reader.readBytes(segmentCount)) {
      if (segmentLength > reader.remainingLength) return;
      onSegment(reader.readBytes(segmentLength));
    }
  }
}

function readPackets(bytes) {
  const packets = [];
  let segments = [];
  readSegments(bytes, (segment) => {
    segments.push(segment);
    assertAudio(segments.length <= MAX_SEGMENT_COUNT, 'A packet exceeds MAX_SEGMENT_COUNT');
    if (segment.length === MAX_SEGMENT_LENGTH) return;
    packets.push(segments.length === 1 ? segment : joinBytes(segments));
    assertAudio(packets.length <= MAX_PACKET_COUNT, 'The stream exceeds MAX_PACKET_COUNT');
    segments = [];
  });
  return packets;
}

/** Returns the Opus stream in `bytes`, or throws an InvalidAudioError. */
export function parseOgg(bytes) {
  const [idHeader = [], commentHeader = [], ...packets] = readPackets(bytes);
  assertAudio(
    hasSignature(idHeader, 'OpusHead') && idHeader.length >= ID_HEADER_LENGTH,
    'The first packet is not an OpusHead header',
  );
  assertAudio(hasSignature(commentHeader, 'OpusTags'), 'The second packet is not OpusTags');
  return validateOpusStream({
    channelCount: idHeader[IdOffset.CHANNEL_COUNT],
    preSkip: createView(idHeader).getUint16(IdOffset.PRE_SKIP, true),
    packets,
  });
}

function encodeIdHeader({ channelCount, preSkip }) {
  const header = new Uint8Array(ID_HEADER_LENGTH);
  const view = createView(header);
  header.set(utf8ToBytes('OpusHead'));
  view.setUint8(IdOffset.VERSION, 1);
  view.setUint8(IdOffset.CHANNEL_COUNT, channelCount);
  view.setUint16(IdOffset.PRE_SKIP, preSkip, true);
  view.setUint32(IdOffset.SAMPLE_RATE, OPUS_SAMPLE_RATE, true);
  return header;
}

function countSegments(packet) {
  return Math.floor(packet.length / MAX_SEGMENT_LENGTH) + 1;
}

function listSegmentLengths(packet) {
  const fullSegments = new Array(countSegments(packet) - 1).fill(MAX_SEGMENT_LENGTH);
  return [...fullSegments, packet.length % MAX_SEGMENT_LENGTH];
}

/** Groups `packets` into pages of one second. A page's `granule` is its end time in samples. */
function paginatePackets(packets) {
  const pages = [];
  let page = null;
  let granule = 0;
  for (const packet of packets) {
    const segmentCount = countSegments(packet);
    const fitsPage =
      page !== null &&
      granule - page.startGranule < OPUS_SAMPLE_RATE &&
      page.segmentCount + segmentCount <= MAX_SEGMENT_COUNT;
    if (!fitsPage) {
      page = { packets: [], segmentCount: 0, startGranule: granule };
      pages.push(page);
    }
    granule += countPacketSamples(packet);
    page.packets.push(packet);
    page.segmentCount += segmentCount;
    page.granule = granule;
  }
  return pages;
}

function encodePage({ packets, granule = 0, flags = 0 }, sequence) {
  const segmentTable = Uint8Array.from(packets.flatMap(listSegmentLengths));
  const page = joinBytes([new Uint8Array(PAGE_HEADER_LENGTH), segmentTable, ...packets]);
  const view = createView(page);
  page.set(utf8ToBytes('OggS'));
  view.setUint8(PageOffset.FLAGS, flags);
  // MAX_PACKET_COUNT keeps the upper half of this 64-bit field at zero.
  view.setUint32(PageOffset.GRANULE, granule, true);
  view.setUint32(PageOffset.SEQUENCE, sequence, true);
  view.setUint8(PageOffset.SEGMENT_COUNT, segmentTable.length);
  view.setInt32(PageOffset.CHECKSUM, computeChecksum(page), true);
  return page;
}

/** Returns `stream` as a file without tags. Android's page per packet would add 11 kbps. */
export function encodeOgg(stream) {
  const pages = [
    { packets: [encodeIdHeader(stream)], flags: PageFlag.FIRST },
    { packets: [EMPTY_COMMENT_HEADER] },
    ...paginatePackets(stream.packets),
  ];
  pages.at(-1).flags = PageFlag.LAST;
  return joinBytes(pages.map(encodePage));
}
