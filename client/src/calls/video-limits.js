import { VOICE_CALL_MINUTES_PER_MB } from '../constants/data-costs';

export const HD_RESOLUTION = 720;

// `resolution` is the picture's short side.
const NORMAL_LIMITS = { maxBitrate: 1_500_000, maxFramerate: 30, resolution: HD_RESOLUTION };
const DATA_SAVER_LIMITS = { maxBitrate: 500_000, maxFramerate: 15, resolution: 480 };

export const VOICE_BYTES_PER_MINUTE = 1_000_000 / VOICE_CALL_MINUTES_PER_MB;

export function getVideoLimits(isDataSaverOn) {
  return isDataSaverOn ? DATA_SAVER_LIMITS : NORMAL_LIMITS;
}

/** Returns the cost of a minute with both cameras at their highest bitrate. */
export function estimateVideoBytesPerMinute({ maxBitrate }) {
  return VOICE_BYTES_PER_MINUTE + (2 * maxBitrate * 60) / 8;
}
