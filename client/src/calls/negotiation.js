import { buildSdp, extractDescription } from './sdp';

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

  constructor(peerConnection, { isCaller }) {
    this.#peerConnection = peerConnection;
    this.#isCaller = isCaller;
    // A voice call has a video section too, so that video starts without a new offer.
    if (isCaller) peerConnection.addTransceiver('video', { direction: 'sendrecv' });
  }

  get videoTransceiver() {
    return this.#peerConnection.getTransceivers()[1];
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
    const sdp = buildSdp({ ...description, generation }, type, videoFlow);
    if (generation < this.#generation || sdp === this.#appliedSdp) return;
    if (this.#isCaller) {
      await peerConnection.setLocalDescription();
      await peerConnection.setRemoteDescription({ type, sdp });
    } else {
      await peerConnection.setRemoteDescription({ type, sdp });
      this.videoTransceiver.direction = 'sendrecv';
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
