import { SECOND_MS } from '../constants/time';

export const MAX_AUDIO_BITRATE = 16_000;
// Opus turns narrowband below this, so only congestion may go lower.
const MIN_BUDGET_BITRATE = 10_000;
const MIN_CONGESTION_BITRATE = 6000;
const CONGESTION_DECREASE = 2000;
const CONGESTION_RECOVERY = 100;
const BITRATE_STEP = 500;

// 7 minutes per MB is 2,381 bytes a second. The margin pays for set-up and signalling.
const BUDGET_BYTES_PER_SECOND = 2150;
const SETUP_BYTES = 8000;
// The bitrate reaches MIN_BUDGET_BITRATE when the call is this far over its budget.
const MAX_EXCESS_BYTES = 6000;

/** Chooses the Opus bitrate once a second. Both phones run it on the same two-way byte count. */
export class AudioBitrateController {
  /** Whether the call exceeds its budget by so much that the bitrate can fall no further. */
  isBudgetExhausted = false;

  #bitrate = MAX_AUDIO_BITRATE;
  #congestionLimit = MAX_AUDIO_BITRATE;
  #videoBytes = 0;

  selectBitrate({ totalBytes, elapsedMs, isCongested, hasVideo }) {
    const budgetBytes = SETUP_BYTES + (BUDGET_BYTES_PER_SECOND * elapsedMs) / SECOND_MS;
    if (hasVideo) this.#videoBytes = Math.max(0, totalBytes - budgetBytes);
    const excessBytes = totalBytes - this.#videoBytes - budgetBytes;
    const excessRatio = Math.min(1, Math.max(0, excessBytes / MAX_EXCESS_BYTES));
    this.isBudgetExhausted = excessBytes >= MAX_EXCESS_BYTES;
    const budgetLimit = MAX_AUDIO_BITRATE - excessRatio * (MAX_AUDIO_BITRATE - MIN_BUDGET_BITRATE);
    this.#congestionLimit = isCongested
      ? Math.max(MIN_CONGESTION_BITRATE, this.#bitrate - CONGESTION_DECREASE)
      : this.#congestionLimit + CONGESTION_RECOVERY;
    this.#bitrate = Math.min(budgetLimit, this.#congestionLimit);
    return Math.round(this.#bitrate / BITRATE_STEP) * BITRATE_STEP;
  }
}
