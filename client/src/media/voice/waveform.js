// A waveform is a string of WAVEFORM_BAR_COUNT hexadecimal digits, one 4-bit height per bar.

export const WAVEFORM_BAR_COUNT = 36;

const MAX_BAR_HEIGHT = 15;
const SILENCE_DB = -50;
const DYNAMIC_RANGE_DB = 30;

/**
 * Returns the waveform of `levels` in dBFS. Heights are relative to the loudest level, because
 * Android meters the peak and iOS the average.
 */
export function computeWaveform(levels) {
  const barLevels = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const start = Math.floor((index * levels.length) / WAVEFORM_BAR_COUNT);
    const end = Math.ceil(((index + 1) * levels.length) / WAVEFORM_BAR_COUNT);
    const samples = levels.slice(start, end).map((level) => Math.max(0, level - SILENCE_DB));
    return samples.reduce((mean, sample) => mean + sample / samples.length, 0);
  });
  const floor = Math.max(0, Math.max(...barLevels) - DYNAMIC_RANGE_DB);
  return barLevels
    .map((level) => Math.round((MAX_BAR_HEIGHT * Math.max(0, level - floor)) / DYNAMIC_RANGE_DB))
    .map((height) => height.toString(16))
    .join('');
}

/** Returns the height of each bar of `waveform`, from 0 to 1. */
export function listBarHeights(waveform) {
  return [...waveform].map((digit) => parseInt(digit, 16) / MAX_BAR_HEIGHT);
}
