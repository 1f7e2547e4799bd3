import { buildSdp, extractDescription, NO_SSRC } from './sdp';

/**
 * The offers and answers of one peer connection. Only the caller offers, and each ICE restart
 * starts a new `generation`. Its methods must run one at a time.
 */
export class Negotiation {
  /** What to signal: `{ generation, description }`, or null before the first description. */
  local = null;

  #peerConnection;
  #isCaller;
  #generation = 0;
  #appliedSdp = null;
  #videoDirection = 'recvonly';

  constructor(peerConnection, { isCaller }) {
    this.#peerConnection = peerConnection;
    this.#isCaller = isCaller;
    // A voice call has a video section too, so that video starts without a new offer.
    if (isCaller) peerConnection.addTransceiver('video', { direction: this.#videoDirection });
  }

  get videoTransceiver() {
    return this.#peerConnection.getTransceivers()[1];
  }

  /** Gives the next description video SSRCs. An idle video sender costs an RTCP packet a second. */
  addVideoSender() {
    if (this.#videoDirection === 'sendrecv') return;
    this.#videoDirection = 'sendrecv';
    if (this.#isCaller) this.videoTransceiver.direction = this.#videoDirection;
    this.#appliedSdp = null;
  }

  /** Creates the first offer, or one that restarts ICE. */
  async createOffer() {
    const iceRestart = this.local !== null;
    const offer = await this.#peerConnection.createOffer({ iceRestart });
    await this.#peerConnection.setLocalDescription(offer);
    if (iceRestart) this.#generation += 1;
    this.readLocalDescription();
  }

  /**
   * Applies the peer's `{ generation, description }`. A change of `videoFlow` renegotiates on this
   * phone alone, which stops video at once; a deactivated encoding retransmits for seconds.
   */
  async applyRemote({ generation, description }, videoFlow) {
    const peerConnection = this.#peerConnection;
    const type = this.#isCaller ? 'answer' : 'offer';
    const sendsVideo = videoFlow.sendsVideo && description.videoSsrc !== NO_SSRC;
    const sdp = buildSdp({ ...description, generation }, type, { ...videoFlow, sendsVideo });
    if (generation < this.#generation || sdp === this.#appliedSdp) return;
    if (this.#isCaller) {
      await peerConnection.setLocalDescription();
      await peerConnection.setRemoteDescription({ type, sdp });
    } else {
      await peerConnection.setRemoteDescription({ type, sdp });
      this.videoTransceiver.direction = this.#videoDirection;
      await peerConnection.setLocalDescription();
      this.#generation = generation;
    }
    this.#appliedSdp = sdp;
    this.readLocalDescription();
  }

  /** Updates `local`, which includes the candidates gathered so far. */
  readLocalDescription() {
    const description = extractDescription(this.#peerConnection.localDescription.sdp);
    this.local = { generation: this.#generation, description };
  }
}
