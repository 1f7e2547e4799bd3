import { NoiseGate } from './noise-gate';
import { SECOND_MS } from '../constants/time';

// libwebrtc updates its levels every 110 ms.
const NOISY_INTERVAL_MS = 100;
const QUIET_INTERVAL_MS = SECOND_MS;

/** A call's microphone. It sends silence while the user has muted it or its NoiseGate is closed. */
export class CallMicrophone {
  #context;
  #isMuted = false;
  #gate = null;
  #gateTimer = null;

  constructor(context, stream) {
    this.#context = context;
    this.stream = stream;
    [this.track] = stream.getTracks();
  }

  setMuted(isMuted) {
    this.#isMuted = isMuted;
    this.#updateTrack();
  }

  /** `readLevels()` resolves to `{ localLevel, remoteLevel }`. A running gate continues. */
  startGate(readLevels) {
    if (this.#gate) return;
    this.#gate = new NoiseGate();
    this.#updateGate(this.#gate, readLevels);
  }

  stopGate() {
    this.#context.clock.clearTimeout(this.#gateTimer);
    this.#gate = null;
    this.#updateTrack();
  }

  close() {
    this.stopGate();
    this.#context.adapters.webRtc.releaseStream(this.stream);
  }

  async #updateGate(gate, readLevels) {
    const { clock, tasks } = this.#context;
    const levels = await tasks.run(readLevels);
    if (gate !== this.#gate) return;
    if (!levels) {
      this.stopGate();
      return;
    }
    gate.applyLevels(levels, clock.now());
    this.#updateTrack();
    const intervalMs = gate.hasBackgroundNoise ? NOISY_INTERVAL_MS : QUIET_INTERVAL_MS;
    this.#gateTimer = clock.setTimeout(() => this.#updateGate(gate, readLevels), intervalMs);
  }

  #updateTrack() {
    this.track.enabled = !this.#isMuted && (this.#gate?.isOpen ?? true);
  }
}
