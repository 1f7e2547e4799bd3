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

test('the bytes of video do not lower the bitrate', () => {
  const sample = { totalBytes: 1e6, hasVideo: true };
  expect(selectBitrates(new AudioBitrateController(), 1, sample)).toEqual([16_000]);
});

test('the budget applies again to the bytes that follow video', () => {
  const controller = new AudioBitrateController();
  selectBitrates(controller, 1, { totalBytes: 1e6, hasVideo: true });
  expect(selectBitrates(controller, 1, { totalBytes: 1e6 + 3000 })).toEqual([13_000]);
});
