import { encode } from '@msgpack/msgpack';
import EventEmitter from 'eventemitter3';

/** One direction of a TCP connection: ordered, with the latency and bandwidth of `link`. */
class Pipe {
  #clock;
  #link;
  #idleAt = 0;
  #lastArrivalAt = 0;

  constructor(clock, link) {
    this.#clock = clock;
    this.#link = link;
  }

  transmit(payload, onArrival) {
    const { roundTripMs, bitsPerSecond } = this.#link;
    const now = this.#clock.now();
    const transmissionMs = Math.ceil((encode(payload).length * 8 * 1000) / bitsPerSecond);
    this.#idleAt = Math.max(now, this.#idleAt) + transmissionMs;
    this.#lastArrivalAt = Math.max(this.#lastArrivalAt, this.#idleAt + Math.ceil(roundTripMs / 2));
    this.#clock.setTimeout(onArrival, this.#lastArrivalAt - now);
  }
}

/** The part of a Socket.IO client that RelayConnection uses, connected to a MemoryServer. */
export class MemorySocket {
  /** A half-open socket loses everything, and tells neither side. */
  isHalfOpen = false;
  #events = new EventEmitter();
  #relay;
  #link;
  #uplink;
  #downlink;
  #userId = null;

  constructor({ server, clock, link, token }) {
    this.#relay = server.relay;
    this.#link = link;
    this.#uplink = new Pipe(clock, link);
    this.#downlink = new Pipe(clock, link);
    this.#transmit(this.#uplink, token, () => {
      this.#userId = server.findUserByToken(token)?.id;
      if (!this.#userId) {
        this.#notifyPhone('connect_error', { message: 'token_revoked' });
        return;
      }
      this.#notifyPhone('connect');
      this.#relay.registerSocket(this.#userId, this);
    });
  }

  on(event, listener) {
    this.#events.on(event, listener);
  }

  onAny(listener) {
    this.#events.on('any', listener);
  }

  offAny() {
    this.#events.off('any');
  }

  removeAllListeners() {
    this.#events.removeAllListeners();
  }

  emit(event, ...args) {
    const onAck = typeof args.at(-1) === 'function' ? args.pop() : null;
    if (this.#link.dropsEvents) return;
    const ackEvent = Symbol('ack');
    if (onAck) this.#events.once(ackEvent, onAck);
    this.#transmit(this.#uplink, args, () => {
      const unknownIds = this.#relay.handleEvent(this.#userId, event, args);
      if (onAck) this.#notifyPhone(ackEvent, unknownIds);
    });
  }

  disconnect() {
    this.#transmit(this.#uplink, null, () => this.#relay.unregisterSocket(this.#userId, this));
  }

  deliverEvent(event, args) {
    this.#notifyPhone('any', event, ...args);
  }

  closeFromServer() {
    this.#relay.unregisterSocket(this.#userId, this);
    this.#notifyPhone('disconnect');
  }

  /** Loses what is in flight and tells both sides, as a TCP reset or a missed heartbeat does. */
  reset() {
    this.isHalfOpen = true;
    this.#relay.unregisterSocket(this.#userId, this);
    this.#events.emit('disconnect');
  }

  #notifyPhone(event, ...args) {
    this.#transmit(this.#downlink, args, () => this.#events.emit(event, ...args));
  }

  #transmit(pipe, payload, onArrival) {
    pipe.transmit(payload, () => {
      if (!this.isHalfOpen) onArrival();
    });
  }
}
