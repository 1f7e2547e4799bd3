import EventEmitter from 'eventemitter3';

import {
  ACK_TIMEOUT_MS,
  ACK_TIMEOUT_MS_PER_BYTE,
  FAILED_TRIES_PER_RECONNECT,
  MAX_FAILED_TRIES,
  MAX_UNACKED_BYTES,
} from './constants';
import { getBackoffMs } from '../utils/backoff';

/**
 * Emits the events that the relay must acknowledge, and replaces a socket on which it does not.
 * A retry is an empty `msg:send`, because TCP still holds the payload.
 *
 * Emits 'exhausted' after MAX_FAILED_TRIES, and 'drain' when unacknowledged bytes are released.
 */
export class AckTracker extends EventEmitter {
  #connection;
  #clock;
  #timer = null;
  #unackedBytes = 0;
  #failedTryCount = 0;

  constructor({ connection, clock }) {
    super();
    this.#connection = connection;
    this.#clock = clock;
    connection.on('disconnect', () => this.#releaseBytes(this.#unackedBytes));
  }

  /** Resolves when the socket's window has room for `byteCount`. */
  async waitForCapacity(byteCount) {
    while (this.#unackedBytes > 0 && this.#unackedBytes + byteCount > MAX_UNACKED_BYTES) {
      await new Promise((resolve) => this.once('drain', resolve));
    }
  }

  /** Emits `event` on a connected socket. `onAck` receives the ids that have no account. */
  sendEntries({ event, entries, byteCount, onAck }) {
    // More traffic must not postpone the detection of a dead socket, unless it needs the time.
    const shouldRestartTimer = this.#unackedBytes === 0 || byteCount > this.#unackedBytes;
    this.#unackedBytes += byteCount;
    if (shouldRestartTimer) this.#startAckTimer();
    // After a silence, a missing ack more likely means a dead socket than a slow link.
    if (this.#connection.isIdle) this.#connection.expectFrame(this.#getAckTimeoutMs());
    this.#connection.sendEvent(event, entries, (unknownIds = []) => {
      // `msg:pending` follows every reconnect. If its ack reset the count, the backoff would never
      // grow long enough to outlast a large download that delays the other acks.
      if (event !== 'msg:pending') this.#failedTryCount = 0;
      this.#releaseBytes(byteCount);
      onAck(unknownIds);
    });
  }

  #releaseBytes(byteCount) {
    this.#unackedBytes -= byteCount;
    if (this.#unackedBytes > 0) this.#startAckTimer();
    else this.#clock.clearTimeout(this.#timer);
    this.emit('drain');
  }

  #getAckTimeoutMs() {
    return ACK_TIMEOUT_MS + this.#unackedBytes * ACK_TIMEOUT_MS_PER_BYTE;
  }

  #startAckTimer() {
    this.#clock.clearTimeout(this.#timer);
    this.#timer = this.#clock.setTimeout(() => this.#handleFailedTry(), this.#getAckTimeoutMs());
  }

  #handleFailedTry() {
    this.#failedTryCount += 1;
    if (this.#failedTryCount % MAX_FAILED_TRIES === 0) this.emit('exhausted');
    if (this.#failedTryCount % FAILED_TRIES_PER_RECONNECT === 0) {
      this.#connection.reconnect();
      return;
    }
    this.#timer = this.#clock.setTimeout(() => {
      this.#connection.sendEvent('msg:send', []);
      this.#startAckTimer();
    }, getBackoffMs(this.#failedTryCount));
  }
}
