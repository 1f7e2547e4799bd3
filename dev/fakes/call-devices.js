/** Records the audio state that a phone would apply. */
export class FakeCallAudio {
  state = { mode: 'idle', isSpeakerOn: false };

  setState(state) {
    this.state = state;
  }
}

/** Records why Android's foreground service would be running. */
export class FakeForegroundService {
  isSupported = true;
  reasons = new Set();

  async addReason(reason) {
    this.reasons.add(reason);
  }

  async removeReason(reason) {
    this.reasons.delete(reason);
  }
}
