import { equalBytes } from '@noble/ciphers/utils.js';

import { encodeSignal } from './signal-codec';
import { sendSignal } from './signal-envelope';
import { isHandshakeDue } from '../messaging/next-envelope';

// Candidates arrive in bursts, and each relay frame costs more than one of them.
const BATCH_DELAY_MS = 150;
const EVENTS = { offer: 'call:ice', ringing: 'call:ice', answer: 'call:answer', end: 'call:end' };

/** Sends a PeerCall's signal. Each one holds the whole state, so a later one repairs any loss. */
export class SignalSender {
  #context;
  #call;
  #timer = null;
  #sentPlaintext = new Uint8Array();
  #hasRequestedHandshake = false;
  #hasBeenRejected = false;

  constructor(context, call) {
    this.#context = context;
    this.#call = call;
    call.on('change', () => this.#releaseOutbox());
    call.on('ended', () => context.clock.clearTimeout(this.#timer));
  }

  /** Sends the call's signal shortly, if it differs from the last one sent. */
  scheduleUpdate() {
    if (this.#timer !== null || this.#call.isEnded) return;
    this.#timer = this.#context.clock.setTimeout(() => {
      this.#timer = null;
      const signal = this.#call.getSignal();
      if (signal && !equalBytes(encodeSignal(signal), this.#sentPlaintext)) this.sendLatest();
    }, BATCH_DELAY_MS);
  }

  /** Sends the call's signal now. With `needsReply`, the peer repeats its own. */
  sendLatest({ needsReply = false } = {}) {
    return this.#context.tasks.run(async () => {
      if (!this.#call.getSignal()) return;
      if (this.#call.isAwaitingAnswer && !(await this.#reserveSession())) return;
      const signal = this.#call.getSignal();
      if (!signal) return;
      this.#sentPlaintext = encodeSignal(signal);
      const event = this.#call.isAwaitingAnswer ? 'call:offer' : EVENTS[signal.kind];
      const flags = { ...signal.flags, needsReply };
      await sendSignal(this.#context, this.#call.snapshot, event, { ...signal, flags });
    });
  }

  /** Replaces the session in which the peer could not decrypt the offer. */
  handleReject() {
    // A reject is not authenticated, so it causes one handshake per call at most.
    if (!this.#call.isAwaitingAnswer || this.#hasBeenRejected) return;
    this.#hasBeenRejected = true;
    this.#getPeerState().needsHandshake = true;
    this.sendLatest();
  }

  #getPeerState() {
    return this.#context.outbox.getPeerState(this.#call.snapshot.peerId);
  }

  /** Returns whether the offer can be encrypted. If not, the outbox starts a handshake. */
  async #reserveSession() {
    const { database, outbox, sessions } = this.#context;
    const { peerId } = this.#call.snapshot;
    const peer = this.#getPeerState();
    const needsHandshake = await isHandshakeDue(database, { sessions, peerId, peer });
    if (!this.#call.isAwaitingAnswer) return !needsHandshake;
    peer.isCallRinging = true;
    peer.isSessionInCall = !needsHandshake;
    // The first request also replaces an earlier initiation, whose push may be long past.
    if (needsHandshake && (!peer.awaitedReply || !this.#hasRequestedHandshake)) {
      this.#hasRequestedHandshake = true;
      outbox.resumePeer(peerId);
    }
    return !needsHandshake;
  }

  #releaseOutbox() {
    // An ended call still reports its last bytes, possibly after the next call has started.
    if (this.#call.isAwaitingAnswer || this.#context.calls.current !== this.#call) return;
    const peer = this.#getPeerState();
    peer.isCallRinging = false;
    if (this.#call.isEnded) peer.isSessionInCall = false;
  }
}
