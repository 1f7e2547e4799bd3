import { SECOND_MS } from '../constants/time';

// Levels are peak amplitudes from 0 to 1, as getStats() reports them.
const HISTORY_MS = 15 * SECOND_MS;
const NOISE_QUANTILE = 0.1;
const SPEECH_QUANTILE = 0.9;
// -50 dBFS. Opus recognises quieter noise as silence by itself.
const MIN_NOISE_LEVEL = 0.003;
// Sound within 12 dB of the conversation's level is speech.
const SPEECH_RATIO = 1 / 4;
// So is sound 15 dB above the noise, which protects a user who is much quieter than the peer.
const NOISE_RATIO = 5.6;
// These bridge the pauses between words. The peer's is short, because the user may answer in it.
const USER_HOLD_MS = 500;
const PEER_HOLD_MS = 350;

function getQuantile(values, quantile) {
  return [...values].sort((first, second) => first - second)[Math.floor(quantile * values.length)];
}

/**
 * Decides when the microphone carries only background noise, which would keep DTX from pausing.
 *
 * A level describes sound that has already been encoded, so a gate loses the start of the speech
 * that opens it. This one therefore closes only while the peer speaks.
 */
export class NoiseGate {
  isOpen = true;
  hasBackgroundNoise = false;

  #history = [];
  #userSpeechTime = -Infinity;
  #peerSpeechTime = -Infinity;

  applyLevels({ localLevel, remoteLevel }, now) {
    this.#history = this.#history.filter(({ time }) => Math.abs(now - time) < HISTORY_MS);
    this.#history.push({ time: now, localLevel, maxLevel: Math.max(localLevel, remoteLevel) });
    const localLevels = this.#history.map((sample) => sample.localLevel);
    const maxLevels = this.#history.map((sample) => sample.maxLevel);
    const noiseLevel = getQuantile(localLevels, NOISE_QUANTILE);
    const speechThreshold = getQuantile(maxLevels, SPEECH_QUANTILE) * SPEECH_RATIO;

    if (localLevel >= Math.min(speechThreshold, noiseLevel * NOISE_RATIO)) {
      this.#userSpeechTime = now;
    }
    if (remoteLevel >= speechThreshold) this.#peerSpeechTime = now;
    const isUserSpeaking = Math.abs(now - this.#userSpeechTime) < USER_HOLD_MS;
    const isPeerSpeaking = Math.abs(now - this.#peerSpeechTime) < PEER_HOLD_MS;
    // With a localLevel of 0 the microphone is not being measured, and speech could not be detected.
    this.hasBackgroundNoise = localLevel > 0 && noiseLevel >= MIN_NOISE_LEVEL;
    this.isOpen = !this.hasBackgroundNoise || isUserSpeaking || !isPeerSpeaking;
  }
}
