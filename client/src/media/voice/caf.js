// Opus in Apple's Core Audio Format, which iOS records and plays. Numbers are big-endian.
import { createView, utf8ToBytes } from '@noble/hashes/utils.js';

import { ByteReader, hasSignature, joinBytes } from './bytes';
import {
  assertAudio,
  countPacketSamples,
  MAX_PACKET_COUNT,
  OPUS_SAMPLE_RATE,
  validateOpusStream,
} from './opus';

const FILE_HEADER = joinBytes([utf8ToBytes('caff'), [0, 1, 0, 0]]);
const CHUNK_TYPES = ['desc', 'pakt', 'data'];
const CHUNK_HEADER_LENGTH = 12;
// Each 64-bit field is addressed by its lower half, since a voice note is far below 2 GB.
const CHUNK_LENGTH_OFFSET = 8;
const UNKNOWN_CHUNK_LENGTH = -1;

const DESCRIPTION_LENGTH = 32;
const DescriptionOffset = { FORMAT: 8, PACKET_BYTES: 16, PACKET_SAMPLES: 20, CHANNEL_COUNT: 24 };
const TABLE_HEADER_LENGTH = 24;
const TableOffset = { PACKET_COUNT: 4, VALID_SAMPLES: 12, PRE_SKIP: 16 };
const EDIT_COUNT_LENGTH = 4;

/** Returns a ByteReader for each of CHUNK_TYPES that `bytes` contain. */
function readChunks(bytes) {
  const reader = new ByteReader(bytes);
  const fileHeader = reader.readBytes(FILE_HEADER.length);
  assertAudio(hasSignature(fileHeader, 'caff'), 'The file does not start with "caff"');
  const chunks = {};
  while (reader.remainingLength >= CHUNK_HEADER_LENGTH) {
    const header = reader.readBytes(CHUNK_HEADER_LENGTH);
    const length = createView(header).getInt32(CHUNK_LENGTH_OFFSET);
    const body = reader.readBytes(
      length === UNKNOWN_CHUNK_LENGTH ? reader.remainingLength : length,
    );
    const type = CHUNK_TYPES.find((candidate) => hasSignature(header, candidate));
    if (type) chunks[type] = new ByteReader(body);
  }
  return chunks;
}

function readVarint(reader) {
  let value = 0;
  let byte;
  do {
    byte = reader.readBytes(1)[0];
    value = value * 128 + (byte & 0x7f);
  } while (byte & 0x80);
  return value;
}

/** Returns the Opus stream in `bytes`, or throws an InvalidAudioError. */
export function parseCaf(bytes) {
  const { desc, pakt, data } = readChunks(bytes);
  assertAudio(desc && pakt && data, 'The file lacks a desc, pakt or data chunk');
  const description = desc.readBytes(DESCRIPTION_LENGTH);
  const format = description.subarray(DescriptionOffset.FORMAT);
  assertAudio(hasSignature(format, 'opus'), 'The format is not "opus"');
  const descriptionView = createView(description);
  // A zero means that the value varies, and is listed in the packet table.
  const packetBytes = descriptionView.getUint32(DescriptionOffset.PACKET_BYTES);
  const packetSamples = descriptionView.getUint32(DescriptionOffset.PACKET_SAMPLES);

  const tableView = createView(pakt.readBytes(TABLE_HEADER_LENGTH));
  data.readBytes(EDIT_COUNT_LENGTH);
  const packetCount = packetBytes
    ? Math.floor(data.remainingLength / packetBytes)
    : tableView.getUint32(TableOffset.PACKET_COUNT);
  assertAudio(packetCount <= MAX_PACKET_COUNT, `${packetCount} packets exceed MAX_PACKET_COUNT`);
  const packets = Array.from({ length: packetCount }, () => {
    const packet = data.readBytes(packetBytes || readVarint(pakt));
    if (!packetSamples) readVarint(pakt);
    return packet;
  });
  return validateOpusStream({
    channelCount: descriptionView.getUint32(DescriptionOffset.CHANNEL_COUNT),
    preSkip: tableView.getUint32(TableOffset.PRE_SKIP),
    packets,
  });
}

/** `value` is a valid packet's length or duration, so it fits in two 7-bit groups. */
function encodeVarint(value) {
  return value < 0x80 ? [value] : [0x80 | (value >> 7), value & 0x7f];
}

function encodeChunk(type, body) {
  const chunk = joinBytes([new Uint8Array(CHUNK_HEADER_LENGTH), body]);
  chunk.set(utf8ToBytes(type));
  createView(chunk).setUint32(CHUNK_LENGTH_OFFSET, body.length);
  return chunk;
}

function encodeDescription({ channelCount }, packetSamples) {
  const description = new Uint8Array(DESCRIPTION_LENGTH);
  const view = createView(description);
  view.setFloat64(0, OPUS_SAMPLE_RATE);
  description.set(utf8ToBytes('opus'), DescriptionOffset.FORMAT);
  view.setUint32(DescriptionOffset.PACKET_SAMPLES, packetSamples);
  view.setUint32(DescriptionOffset.CHANNEL_COUNT, channelCount);
  return description;
}

function encodePacketTable({ preSkip, packets }, packetSamples) {
  const sampleCount = packets.reduce((sum, packet) => sum + countPacketSamples(packet), 0);
  const header = new Uint8Array(TABLE_HEADER_LENGTH);
  const view = createView(header);
  view.setUint32(TableOffset.PACKET_COUNT, packets.length);
  view.setUint32(TableOffset.VALID_SAMPLES, Math.max(0, sampleCount - preSkip));
  view.setUint32(TableOffset.PRE_SKIP, preSkip);
  const entries = packets.flatMap((packet) =>
    packetSamples ? [packet.length] : [packet.length, countPacketSamples(packet)],
  );
  return joinBytes([header, entries.flatMap(encodeVarint)]);
}

export function encodeCaf(stream) {
  const durations = [...new Set(stream.packets.map(countPacketSamples))];
  const packetSamples = durations.length === 1 ? durations[0] : 0;
  return joinBytes([
    FILE_HEADER,
    encodeChunk('desc', encodeDescription(stream, packetSamples)),
    encodeChunk('pakt', encodePacketTable(stream, packetSamples)),
    encodeChunk('data', joinBytes([new Uint8Array(EDIT_COUNT_LENGTH), ...stream.packets])),
  ]);
}
