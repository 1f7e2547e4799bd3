import { readToneRecording } from '../testing/voice-notes';

/** An audio adapter on a virtual clock. Every recording holds the same tone. */
export class SimulatedAudio {
  isPermissionGranted = true;
  isMicrophoneOpen = false;
  isSessionActive = false;
  /** `{ file, positionMs, rate, onStatus }` while a note plays. */
  playback = null;

  #clock;
  #interruptedAt = null;

  constructor(clock, opusContainer) {
    this.#clock = clock;
    this.opusContainer = opusContainer;
  }

  /** Pauses the capture, as the system does for an alarm. */
  interruptCapture() {
    this.#interruptedAt = this.#clock.now();
  }

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async activateSession() {
    this.isSessionActive = true;
  }

  async deactivateSession({ isCallInProgress }) {
    if (!isCallInProgress) this.isSessionActive = false;
  }

  async startRecording() {
    const startedAt = this.#clock.now();
    this.#interruptedAt = null;
    this.isMicrophoneOpen = true;
    return {
      getStatus: () => ({
        isRecording: this.#interruptedAt === null,
        durationMs: (this.#interruptedAt ?? this.#clock.now()) - startedAt,
        levelDb: -10,
      }),
      stop: async () => {
        this.isMicrophoneOpen = false;
        return readToneRecording(this.opusContainer);
      },
    };
  }

  startPlayback(file, options) {
    this.playback = { file, ...options };
    return { setRate: (rate) => (this.playback.rate = rate), stop: () => (this.playback = null) };
  }
}
