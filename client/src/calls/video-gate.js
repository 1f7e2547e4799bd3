import { SECOND_MS } from '../constants/time';
import { getBackoffMs } from '../utils/backoff';

export const MIN_VIDEO_BITRATE = 100_000;

// The margin above MIN_VIDEO_BITRATE keeps a borderline link from flapping.
const RESUME_BITRATE = 130_000;
const MIN_PAUSE_MS = 6 * SECOND_MS;
// The estimate is stale until the peer's feedback on the probe has arrived.
const MIN_PROBE_MS = 3 * SECOND_MS;
// libwebrtc measures the link when video restarts, and raises its estimate only slowly afterwards.
const MAX_PROBE_MS = 8 * SECOND_MS;

/**
 * Decides from link samples whether this phone sends video. The bandwidth estimate rises only
 * while video flows, so a paused sender probes the link, with a backoff.
 */
export class VideoGate {
  /** 'open', 'paused' or 'probing'. */
  state = 'open';

  #enteredAt = 0;
  #pauseCount = 0;

  applySample({ estimatedBitrate, isCongested }, now) {
    const state = this.#selectState(estimatedBitrate, isCongested, Math.abs(now - this.#enteredAt));
    if (state === this.state) return;
    this.state = state;
    this.#enteredAt = now;
    if (state === 'paused') this.#pauseCount += 1;
    if (state === 'open') this.#pauseCount = 0;
  }

  #selectState(estimatedBitrate, isCongested, elapsedMs) {
    if (this.state === 'open') return estimatedBitrate < MIN_VIDEO_BITRATE ? 'paused' : 'open';
    if (isCongested) return 'paused';
    if (this.state === 'paused') {
      return elapsedMs >= MIN_PAUSE_MS + getBackoffMs(this.#pauseCount) ? 'probing' : 'paused';
    }
    if (elapsedMs >= MIN_PROBE_MS && estimatedBitrate >= RESUME_BITRATE) return 'open';
    return elapsedMs >= MAX_PROBE_MS ? 'paused' : 'probing';
  }
}
