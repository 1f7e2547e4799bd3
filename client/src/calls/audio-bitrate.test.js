import { AudioBitrateController } from './audio-bitrate';
import { MINUTE_MS } from '../constants/time';

function selectBitrates(controller, sampleCount, sample) {
  const input = { elapsedMs: MINUTE_MS, totalBytes: 0, isCongested: false, ...sample };
  return Array.from({ length: sampleCount }, () => controller.selectBitrate(input));
}

test('a call starts at 16 kbps', () => {
  const sample = { elapsedMs: 0, totalBytes: 6000 };
  expect(selectBitrates(new AudioBitrateController(), 1, sample)).toEqual([16_000]);
});

test('a call far over its budget stays at 10 kbps', () => {
  const bitrates = selectBitrates(new AudioBitrateController(), 3, { totalBytes: 1e6 });
  expect(bitrates).toEqual([10_000, 10_000, 10_000]);
});

test('congestion lowers the bitrate to 6 kbps, and it recovers afterwards', () => {
  const controller = new AudioBitrateController();
  expect(selectBitrates(controller, 10, { isCongested: true }).at(-1)).toBe(6000);
  expect(selectBitrates(controller, 120).at(-1)).toBe(16_000);
});
