import { randomBytes } from 'node:crypto';

import { buildSdp } from '../../client/src/calls/sdp';

export const SAMPLE_DESCRIPTION = {
  iceUfrag: 'ufrag',
  icePassword: 'headlessIcePassword0000',
  fingerprint: new Uint8Array(32),
  opusPayloadType: 111,
  vp8PayloadType: 96,
  rtxPayloadType: 97,
  transportCcId: 3,
  orientationId: 13,
  audioSsrc: 1,
  videoSsrc: 2,
  rtxSsrc: 3,
  candidates: [],
};

const generateUfrag = () => randomBytes(4).toString('hex');
const readUfrag = (description) => /a=ice-ufrag:(\S+)/.exec(description?.sdp)?.[1];

function createSender(track = null) {
  const parameters = { encodings: [{}] };
  return {
    track,
    getParameters: () => parameters,
    setParameters: async () => {},
    async replaceTrack(newTrack) {
      this.track = newTrack;
    },
  };
}

/** Negotiates, and is connected once it has both descriptions. It carries no media. */
class FakePeerConnection extends EventTarget {
  connectionState = 'new';
  localDescription = null;
  remoteDescription = null;
  /** What getStats() reports. */
  stats = [];

  #transceivers = [];
  #iceUfrag = generateUfrag();

  addTrack(track) {
    return this.addTransceiver(track).sender;
  }

  addTransceiver(trackOrKind) {
    this.#transceivers.push({ sender: createSender(trackOrKind === 'video' ? null : trackOrKind) });
    return this.#transceivers.at(-1);
  }

  getTransceivers() {
    return this.#transceivers;
  }

  async createOffer({ iceRestart }) {
    if (iceRestart) this.#iceUfrag = generateUfrag();
  }

  async setLocalDescription() {
    const description = { ...SAMPLE_DESCRIPTION, iceUfrag: this.#iceUfrag };
    this.localDescription = { sdp: buildSdp(description, 'offer', { sendsVideo: true }) };
    this.dispatchEvent(new Event('icecandidate'));
    this.#connectIfNegotiated();
  }

  async setRemoteDescription(description) {
    if (description.type === 'offer') {
      if (!this.remoteDescription) this.addTransceiver('video');
      const isRestart = readUfrag(description) !== readUfrag(this.remoteDescription);
      if (isRestart) this.#iceUfrag = generateUfrag();
    }
    this.remoteDescription = description;
    this.#connectIfNegotiated();
  }

  async getStats() {
    return new Map(this.stats.map((stats) => [stats.id, stats]));
  }

  close() {
    this.connectionState = 'closed';
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.dispatchEvent(new Event('connectionstatechange'));
  }

  #connectIfNegotiated() {
    const isNegotiated = this.localDescription && this.remoteDescription;
    if (isNegotiated && this.connectionState === 'new') this.setConnectionState('connected');
  }
}

/** Stands in for WebRTC under Node, where only signalling runs. */
export class FakeWebRtc {
  peerConnections = [];
  openStreams = new Set();
  /** 'audio' and 'video' here deny the microphone and the camera. */
  deniedKinds = [];

  createPeerConnection() {
    this.peerConnections.push(new FakePeerConnection());
    return this.peerConnections.at(-1);
  }

  createStream(track) {
    return { getTracks: () => [track] };
  }

  async openStream({ video }) {
    const kind = video ? 'video' : 'audio';
    if (this.deniedKinds.includes(kind)) return null;
    const stream = this.createStream({ kind, enabled: true, getSettings: () => video });
    this.openStreams.add(stream);
    return stream;
  }

  releaseStream(stream) {
    this.openStreams.delete(stream);
  }
}
