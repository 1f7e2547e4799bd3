import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';
import EventEmitter from 'eventemitter3';

import { CallMicrophone } from './call-microphone';
import { NEXT_STATES, STATE_TIMEOUT_MS, TIMEOUT_REASONS } from './call-states';
import { fetchIceServers } from './ice-servers';
import { MediaLink } from './media-link';
import { SECOND_MS } from '../constants/time';

export const CALL_ID_LENGTH = 8;
export const METER_SAMPLE_COUNT = 30;

/**
 * One call's state machine, microphone and media link, without any signalling.
 *
 * Emits 'change' when `snapshot` is replaced, 'sample' with each measurement of the link, and
 * 'ended' once, with the reason.
 */
export class Call extends EventEmitter {
  /** The MediaLink, once openLink has resolved. */
  link = null;

  #context;
  #mutex = new Mutex();
  #microphone = null;
  #stateTimer = null;
  #durationTimer = null;

  /** @param fields `{ direction, media, id?, peerId?, dialledNumber? }` */
  constructor(context, fields) {
    super();
    this.#context = context;
    this.snapshot = {
      id: bytesToHex(randomBytes(CALL_ID_LENGTH)),
      peerId: null,
      dialledNumber: null,
      state: fields.direction === 'out' ? 'calling' : 'ringing',
      endReason: null,
      startedAt: context.clock.now(),
      connectedAt: null,
      durationSec: 0,
      bytesUsed: 0,
      meterSamples: [],
      isLinkPoor: false,
      isTurnOff: false,
      hasMicrophone: false,
      isMuted: false,
      isSpeakerOn: false,
      ...fields,
    };
    this.#restartStateTimer();
  }

  get id() {
    return this.snapshot.id;
  }

  get isEnded() {
    return this.snapshot.state === 'ended';
  }

  updateSnapshot(changes) {
    this.snapshot = { ...this.snapshot, ...changes };
    this.emit('change');
  }

  /** Enters `state` if the transition table allows it. */
  enterState(state, changes) {
    if (!NEXT_STATES[this.snapshot.state].includes(state)) return;
    this.updateSnapshot({ ...changes, state });
    this.#restartStateTimer();
    // With early media, the link connects before the call is answered.
    if (state === 'connecting') this.activateIfConnected();
    if (state === 'active' && this.#durationTimer === null) {
      this.updateSnapshot({ connectedAt: this.snapshot.connectedAt ?? this.#context.clock.now() });
      this.#scheduleDurationUpdate();
    }
  }

  activateIfConnected() {
    if (this.link?.isConnected) this.enterState('active');
  }

  /** Runs `task` after the call's earlier tasks, unless the call has ended. An error ends it. */
  runTask(task) {
    return this.#mutex.runExclusive(async () => {
      try {
        if (!this.isEnded) await task();
      } catch (error) {
        // Ending a call makes its pending WebRTC operations reject.
        if (this.isEnded) return;
        this.#context.tasks.reportError(error);
        this.end('failed');
      }
    });
  }

  /** Opens the microphone and returns the MediaLink. Rejects if the call ends, so use runTask. */
  async openLink() {
    await this.#openMicrophone();
    const iceServers = await fetchIceServers(this.#context);
    this.#assertInProgress();
    this.updateSnapshot({ isTurnOff: iceServers.length === 0 });
    this.link = new MediaLink(this.#context, { microphone: this.#microphone, iceServers });
    this.link.on('state', (linkState) => this.#handleLinkState(linkState));
    this.link.on('sample', (sample) => this.#handleSample(sample));
    return this.link;
  }

  setMuted(isMuted) {
    this.#microphone?.setMuted(isMuted);
    this.updateSnapshot({ isMuted });
  }

  setSpeakerOn(isSpeakerOn) {
    this.updateSnapshot({ isSpeakerOn });
  }

  /** `endReason` names its texts under `call.endReasons` in the language files. */
  end(endReason) {
    if (this.isEnded) return;
    const { clock, tasks } = this.#context;
    const durationSec = Math.floor(this.#getDurationMs() / SECOND_MS);
    clock.clearTimeout(this.#durationTimer);
    this.#microphone?.close();
    this.#microphone = null;
    this.link?.close().catch((error) => tasks.reportError(error));
    this.enterState('ended', { endReason, durationSec, hasMicrophone: false });
    this.emit('ended', endReason);
  }

  async #openMicrophone() {
    const { webRtc } = this.#context.adapters;
    const stream = await webRtc.openStream({ audio: true });
    if (!stream) this.end('microphoneDenied');
    else if (this.isEnded) webRtc.releaseStream(stream);
    this.#assertInProgress();
    this.#microphone = new CallMicrophone(this.#context, stream);
    this.setMuted(this.snapshot.isMuted);
    this.updateSnapshot({ hasMicrophone: true });
  }

  #assertInProgress() {
    if (this.isEnded) throw new Error(`Call ${this.id} ended with ${this.snapshot.endReason}`);
  }

  #handleLinkState(linkState) {
    if (linkState === 'connected') this.activateIfConnected();
    else if (linkState === 'failed' && this.snapshot.state === 'connecting') this.end('noRoute');
    else this.enterState('reconnecting');
  }

  #handleSample(sample) {
    const { bytesUsed, meterSamples, video } = this.snapshot;
    const isLinkPoor = sample.isPoor || Boolean(video?.isPaused);
    const meterSample = { bitsPerSecond: sample.bitsPerSecond, isPoor: isLinkPoor };
    this.updateSnapshot({
      bytesUsed: bytesUsed + sample.bytesIn + sample.bytesOut,
      meterSamples: [...meterSamples, meterSample].slice(-METER_SAMPLE_COUNT),
      isLinkPoor,
    });
    this.emit('sample', sample);
  }

  #getDurationMs() {
    const { connectedAt } = this.snapshot;
    return connectedAt === null ? 0 : Math.max(0, this.#context.clock.now() - connectedAt);
  }

  #scheduleDurationUpdate() {
    const delayMs = SECOND_MS - (this.#getDurationMs() % SECOND_MS);
    this.#durationTimer = this.#context.clock.setTimeout(() => {
      this.#scheduleDurationUpdate();
      this.updateSnapshot({ durationSec: Math.floor(this.#getDurationMs() / SECOND_MS) });
    }, delayMs);
  }

  #restartStateTimer() {
    const { clock } = this.#context;
    const reason = TIMEOUT_REASONS[this.snapshot.state];
    clock.clearTimeout(this.#stateTimer);
    if (!reason) return;
    this.#stateTimer = clock.setTimeout(() => {
      const isAwaitingRelay = this.snapshot.hasMicrophone && !this.link;
      this.end(isAwaitingRelay ? 'offline' : reason);
    }, STATE_TIMEOUT_MS);
  }
}
