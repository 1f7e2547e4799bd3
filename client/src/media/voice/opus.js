// The containers exchange an Opus stream as `{ channelCount, preSkip, packets }`.

export const OPUS_SAMPLE_RATE = 48_000;

const MAX_PACKET_SAMPLES = 5760;
// Six frames at the highest bitrate, with their framing.
const MAX_PACKET_BYTES = 7680;
const SILK_FRAME_SAMPLES = [480, 960, 1920, 2880];
const HYBRID_FRAME_SAMPLES = [480, 960];
const CELT_FRAME_SAMPLES = [120, 240, 480, 960];

/** More than 15 minutes of 10 ms packets. It bounds the memory that a peer's file can claim. */
export const MAX_PACKET_COUNT = 100_000;

export class InvalidAudioError extends Error {
  name = 'InvalidAudioError';
}

export function assertAudio(isValid, message) {
  if (!isValid) throw new InvalidAudioError(message);
}

function getFrameSamples(configuration) {
  if (configuration < 12) return SILK_FRAME_SAMPLES[configuration % 4];
  if (configuration < 16) return HYBRID_FRAME_SAMPLES[configuration % 2];
  return CELT_FRAME_SAMPLES[configuration % 4];
}

function countFrames(packet) {
  const frameCountCode = packet[0] & 0b11;
  if (frameCountCode === 3) return packet[1] & 0b111111;
  return frameCountCode === 0 ? 1 : 2;
}

/** Returns the duration of `packet` in samples, from its TOC byte (RFC 6716, section 3.1). */
export function countPacketSamples(packet) {
  return getFrameSamples(packet[0] >> 3) * countFrames(packet);
}

function isValidPacket(packet) {
  if (packet.length === 0 || packet.length > MAX_PACKET_BYTES) return false;
  const sampleCount = countPacketSamples(packet);
  return sampleCount > 0 && sampleCount <= MAX_PACKET_SAMPLES;
}

/** Returns `stream` if both containers can hold it, or throws an InvalidAudioError. */
export function validateOpusStream(stream) {
  const { channelCount, preSkip, packets } = stream;
  assertAudio([1, 2].includes(channelCount), `channelCount is ${channelCount}, expected 1 or 2`);
  assertAudio(preSkip <= 0xffff, `preSkip is ${preSkip}, expected at most 65535`);
  assertAudio(packets.length > 0, 'The stream has no audio packets');
  assertAudio(packets.every(isValidPacket), 'A packet has an invalid length or duration');
  return stream;
}
