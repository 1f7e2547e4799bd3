import { WireCounter } from './wire-counter';
import { SECOND_MS } from '../constants/time';

// Speech pauses make a single second meaningless.
const WINDOW_SAMPLE_COUNT = 5;
const MAX_LOSS_RATIO = 0.1;
const MIN_LOST_PACKETS = 3;
// Delay is measured above the lowest round trip, so that a satellite link is not poor by itself.
const CONGESTED_DELAY_SECONDS = 0.4;
const POOR_DELAY_SECONDS = 1;
// The lowest round trip is forgotten after this many samples, because the route can change.
const ROUND_TRIP_SAMPLE_COUNT = 120;

function findStats(report, type, kind) {
  return [...report.values()].find((stats) => stats.type === type && stats.kind === kind);
}

/** Returns the levels of the microphone, also while its track is disabled, and of the peer. */
export function readAudioLevels(report) {
  return {
    localLevel: findStats(report, 'media-source', 'audio')?.audioLevel ?? 0,
    remoteLevel: findStats(report, 'inbound-rtp', 'audio')?.audioLevel ?? 0,
  };
}

/** Turns successive getStats() reports into samples of a link's data use and quality. */
export class LinkMonitor {
  #wireCounter = new WireCounter();
  #totalBytes = 0;
  #totals = [];
  #roundTrips = [];

  readReport(report, now) {
    const { bytesIn, bytesOut } = this.#wireCounter.countNewBytes(report);
    this.#totalBytes += bytesIn + bytesOut;
    const candidatePair = report.get(findStats(report, 'transport')?.selectedCandidatePairId);
    const delaySeconds = this.#measureQueueDelay(candidatePair?.currentRoundTripTime);
    const { bitsPerSecond, hasInboundLoss } = this.#measureWindow(report, now);
    const { fractionLost = 0 } = findStats(report, 'remote-inbound-rtp', 'audio') ?? {};
    const hasOutboundLoss = fractionLost > MAX_LOSS_RATIO;
    const { frameWidth = 0, frameHeight = 0 } = findStats(report, 'inbound-rtp', 'video') ?? {};
    return {
      bytesIn,
      bytesOut,
      totalBytes: this.#totalBytes,
      bitsPerSecond,
      isCongested: hasOutboundLoss || delaySeconds > CONGESTED_DELAY_SECONDS,
      isPoor: hasOutboundLoss || hasInboundLoss || delaySeconds > POOR_DELAY_SECONDS,
      // Meaningful only while video is sent, because audio has no transport feedback.
      estimatedBitrate: candidatePair?.availableOutgoingBitrate,
      receivedResolution: Math.min(frameWidth, frameHeight),
    };
  }

  #measureQueueDelay(roundTripSeconds) {
    if (roundTripSeconds === undefined) return 0;
    this.#roundTrips = [...this.#roundTrips, roundTripSeconds].slice(-ROUND_TRIP_SAMPLE_COUNT);
    return roundTripSeconds - Math.min(...this.#roundTrips);
  }

  #measureWindow(report, now) {
    const { packetsLost = 0, packetsReceived = 0 } =
      findStats(report, 'inbound-rtp', 'audio') ?? {};
    const last = { time: now, byteCount: this.#totalBytes, packetsLost, packetsReceived };
    const first = this.#totals[0] ?? last;
    this.#totals = [...this.#totals, last].slice(-WINDOW_SAMPLE_COUNT);
    const elapsedSeconds = Math.max(1, (last.time - first.time) / SECOND_MS);
    const lostCount = last.packetsLost - first.packetsLost;
    const expectedCount = lostCount + (last.packetsReceived - first.packetsReceived);
    return {
      bitsPerSecond: ((last.byteCount - first.byteCount) * 8) / elapsedSeconds,
      hasInboundLoss: lostCount >= MIN_LOST_PACKETS && lostCount > expectedCount * MAX_LOSS_RATIO,
    };
  }
}
