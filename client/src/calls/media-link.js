import EventEmitter from 'eventemitter3';

import { AudioBitrateController } from './audio-bitrate';
import { LinkMonitor, readAudioLevels } from './link-monitor';
import { SECOND_MS } from '../constants/time';

const SAMPLE_INTERVAL_MS = SECOND_MS;
// An unreachable TURN server delays the end of gathering by 40 s.
const GATHERING_TIMEOUT_MS = 5 * SECOND_MS;

/** Applies `changes` to the encoding of an RTCRtpSender, once it has been negotiated. */
export async function updateEncoding(sender, changes) {
  const parameters = sender.getParameters();
  const [encoding] = parameters.encodings;
  if (!encoding || Object.keys(changes).every((key) => encoding[key] === changes[key])) return;
  Object.assign(encoding, changes);
  await sender.setParameters(parameters);
}

/**
 * A peer connection that sends the microphone within the voice budget.
 *
 * Emits 'state' with each `connectionState`, and, once connected, a LinkMonitor 'sample' a second.
 */
export class MediaLink extends EventEmitter {
  /** Set while video flows. Its bytes do not count against the voice budget. */
  hasVideo = false;

  #context;
  #microphone;
  #audioSender;
  #audioBitrate = new AudioBitrateController();
  #monitor = new LinkMonitor();
  #connectedAt = null;
  #sampleTimer = null;
  #isClosed = false;

  constructor(context, { microphone, iceServers }) {
    super();
    this.#context = context;
    this.#microphone = microphone;
    this.peerConnection = context.adapters.webRtc.createPeerConnection({
      iceServers,
      bundlePolicy: 'max-bundle',
      tcpCandidatePolicy: 'disabled',
    });
    this.#audioSender = this.peerConnection.addTrack(microphone.track, microphone.stream);
    this.peerConnection.addEventListener('connectionstatechange', () => this.#handleStateChange());
  }

  get isConnected() {
    return this.peerConnection.connectionState === 'connected';
  }

  /** Returns the SDP of an offer with its candidates, for a peer that takes none later. */
  async createCompleteOffer() {
    const { peerConnection } = this;
    const { clock } = this.#context;
    let timer;
    const gathering = new Promise((resolve) => {
      timer = clock.setTimeout(resolve, GATHERING_TIMEOUT_MS);
      peerConnection.addEventListener('icecandidate', ({ candidate }) => {
        if (!candidate) resolve();
      });
    });
    await peerConnection.setLocalDescription();
    await gathering;
    clock.clearTimeout(timer);
    return peerConnection.localDescription.sdp;
  }

  /** Emits a last sample, so that no byte goes uncounted, and closes the peer connection. */
  async close() {
    this.#isClosed = true;
    this.#context.clock.clearTimeout(this.#sampleTimer);
    try {
      await this.#takeSample();
    } finally {
      this.peerConnection.close();
    }
  }

  #handleStateChange() {
    if (this.#isClosed) return;
    this.emit('state', this.peerConnection.connectionState);
    if (this.isConnected && this.#connectedAt === null) {
      this.#connectedAt = this.#context.clock.now();
      this.#scheduleSample();
    }
  }

  #scheduleSample() {
    const { clock, tasks } = this.#context;
    this.#sampleTimer = clock.setTimeout(() => {
      this.#scheduleSample();
      tasks.run(() => this.#adaptAudio());
    }, SAMPLE_INTERVAL_MS);
  }

  async #adaptAudio() {
    const { totalBytes, isCongested } = await this.#takeSample();
    if (this.#isClosed) return;
    const { hasVideo, peerConnection } = this;
    const elapsedMs = this.#context.clock.now() - this.#connectedAt;
    const maxBitrate = this.#audioBitrate.selectBitrate({
      totalBytes,
      elapsedMs,
      isCongested,
      hasVideo,
    });
    if (this.#audioBitrate.isBudgetExhausted) {
      this.#microphone.startGate(async () => readAudioLevels(await peerConnection.getStats()));
    } else {
      this.#microphone.stopGate();
    }
    await updateEncoding(this.#audioSender, { maxBitrate });
  }

  async #takeSample() {
    const report = await this.peerConnection.getStats();
    const sample = this.#monitor.readReport(report, this.#context.clock.now());
    this.emit('sample', sample);
    return sample;
  }
}
