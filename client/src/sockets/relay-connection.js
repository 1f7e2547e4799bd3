import EventEmitter from 'eventemitter3';

import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { splitIntoBatches } from '../utils/arrays';
import { getBackoffMs } from '../utils/backoff';

const CONNECT_TIMEOUT_MS = MINUTE_MS;
const MIN_PROBE_TIMEOUT_MS = 5 * SECOND_MS;
// Some NATs drop a connection that has been silent for this long.
const IDLE_SOCKET_MS = 30 * SECOND_MS;
// The backoff restarts only after this long, so a socket that keeps closing cannot drain data.
const STABLE_CONNECTION_MS = MINUTE_MS / 2;
const TOKEN_REFUSALS = ['token_invalid', 'token_revoked'];

/**
 * The one owner of the relay socket. Each attempt uses a new socket, so nothing emitted for one
 * connection is buffered into the next.
 *
 * Emits each relay event by its name and as 'relayEvent', 'connect', 'disconnect', 'unauthorized'
 * with the refusal code, 'status' with 'offline', 'connecting' or 'connected', and 'frameTimeout'
 * after replacing a socket on which an expected frame did not arrive.
 */
export class RelayConnection extends EventEmitter {
  status = 'offline';
  #openSocket;
  #clock;
  #socket = null;
  #timer = null;
  #failureCount = 0;
  #isEnabled = false;
  #connectDurationMs = 0;
  #lastFrameAt = 0;
  #frameTimer = null;

  constructor({ openSocket, clock }) {
    super();
    this.#openSocket = openSocket;
    this.#clock = clock;
  }

  get isConnected() {
    return this.status === 'connected';
  }

  get isConnecting() {
    return this.status === 'connecting';
  }

  /** Whether the socket may have died unnoticed: no frame is recent, and none is expected. */
  get isIdle() {
    const silenceMs = Math.abs(this.#clock.now() - this.#lastFrameAt);
    return this.#frameTimer === null && silenceMs >= IDLE_SOCKET_MS;
  }

  /** Connects now unless a socket exists, and keeps reconnecting until disconnect(). */
  connect() {
    this.#isEnabled = true;
    if (this.#socket) return;
    this.#failureCount = 0;
    this.#startAttempt();
  }

  disconnect() {
    this.#isEnabled = false;
    this.#closeSocket();
  }

  /** Replaces a socket that may be half-open. */
  reconnect() {
    this.#closeSocket();
    if (this.#isEnabled) this.#startAttempt();
  }

  /**
   * Replaces a connected socket unless a frame arrives within `minTimeoutMs`, or within the longer
   * time that a slow connect suggests.
   */
  expectFrame(minTimeoutMs = 0) {
    if (!this.isConnected || this.#frameTimer !== null) return;
    const linkTimeoutMs = MIN_PROBE_TIMEOUT_MS + this.#connectDurationMs;
    const timeoutMs = Math.max(minTimeoutMs, Math.min(linkTimeoutMs, CONNECT_TIMEOUT_MS));
    this.#frameTimer = this.#clock.setTimeout(() => {
      this.reconnect();
      this.emit('frameTimeout');
    }, timeoutMs);
  }

  /** Replaces a connected socket unless the relay acknowledges an empty event in time. */
  probeSocket() {
    this.expectFrame();
    this.sendEvent('msg:send', [], () => {});
  }

  probeIdleSocket() {
    if (this.isIdle) this.probeSocket();
  }

  /** Emits to the relay, or does nothing while disconnected. A final function receives the ack. */
  sendEvent(event, ...args) {
    if (!this.isConnected) return;
    if (typeof args.at(-1) === 'function') args.push(this.#wrapAckHandler(args.pop()));
    this.#socket.emit(event, ...args);
  }

  #wrapAckHandler(onAck) {
    return (...args) => {
      this.#recordFrame();
      onAck(...args);
    };
  }

  #recordFrame() {
    this.#lastFrameAt = this.#clock.now();
    this.#clearFrameTimer();
  }

  #clearFrameTimer() {
    this.#clock.clearTimeout(this.#frameTimer);
    this.#frameTimer = null;
  }

  #startAttempt() {
    const startedAt = this.#clock.now();
    const socket = this.#openSocket();
    this.#socket = socket;
    // Retries stay 'offline', so that the banner does not flicker.
    if (this.#failureCount === 0) this.#setStatus('connecting');
    this.#setTimer(() => this.#retryAfterBackoff(), CONNECT_TIMEOUT_MS);
    socket.onAny((event, ...args) => this.#handleRelayEvent(event, args));
    socket.on('connect', () => this.#handleConnect(startedAt));
    socket.on('disconnect', () => this.#retryAfterBackoff());
    socket.on('connect_error', (error) => this.#handleConnectError(error));
  }

  #handleRelayEvent(event, args) {
    this.#recordFrame();
    this.emit('relayEvent');
    // The relay joins a group's replies into one frame, as pairs of a peer id and an envelope.
    const argumentLists = event === 'msg:deliver' ? splitIntoBatches(args, 2) : [args];
    for (const argumentList of argumentLists) this.emit(event, ...argumentList);
  }

  #handleConnect(startedAt) {
    this.#connectDurationMs = Math.abs(this.#clock.now() - startedAt);
    this.#recordFrame();
    this.#setTimer(() => (this.#failureCount = 0), STABLE_CONNECTION_MS);
    this.#setStatus('connected');
    this.emit('connect');
  }

  #handleConnectError(error) {
    if (TOKEN_REFUSALS.includes(error.message)) {
      this.disconnect();
      this.emit('unauthorized', error.message);
    } else {
      this.#retryAfterBackoff();
    }
  }

  #retryAfterBackoff() {
    this.#closeSocket();
    this.#failureCount += 1;
    // The jitter spreads out the phones that a server restart disconnected together.
    const delayMs = getBackoffMs(this.#failureCount) * (0.5 + Math.random() / 2);
    this.#setTimer(() => this.#startAttempt(), delayMs);
  }

  #closeSocket() {
    const wasConnected = this.isConnected;
    this.#clock.clearTimeout(this.#timer);
    this.#clearFrameTimer();
    this.#socket?.offAny();
    this.#socket?.removeAllListeners();
    this.#socket?.disconnect();
    this.#socket = null;
    this.#setStatus('offline');
    if (wasConnected) this.emit('disconnect');
  }

  #setTimer(callback, delayMs) {
    this.#clock.clearTimeout(this.#timer);
    this.#timer = this.#clock.setTimeout(callback, delayMs);
  }

  #setStatus(status) {
    if (status === this.status) return;
    this.status = status;
    this.emit('status', status);
  }
}
