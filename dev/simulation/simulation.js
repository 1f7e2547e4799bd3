import { createClock } from '@sinonjs/fake-timers';

import { MemoryServer } from './memory-server';
import { MemorySocket } from './memory-socket';
import { MINUTE_MS } from '../../client/src/constants/time';
import { HeadlessClient } from '../headless/headless-client';
import { createNodeAdapters } from '../headless/node-adapters';
import { allocatePhoneNumber } from '../testing/phone-numbers';

const START_TIME = Date.UTC(2027, 0, 1, 12);
// The server's ping interval plus its ping timeout.
const HEARTBEAT_TIMEOUT_MS = 7 * MINUTE_MS;

class SimulatedPhone extends HeadlessClient {
  /** While `dropsEvents`, sockets connect but carry nothing from the phone. */
  link = { roundTripMs: 100, bitsPerSecond: Infinity, dropsEvents: false };
  /** How far the phone's clock is ahead of the true time. */
  clockOffsetMs = 0;
  socket = null;

  constructor({ clock, server, errors }) {
    super(createNodeAdapters({}));
    const { link } = this;
    const { network } = this.adapters;
    Object.assign(this.adapters, {
      clock: { ...clock, now: () => clock.now() + this.clockOffsetMs },
      createHttpClient: ({ getToken }) => server.createHttpClient({ getToken, link, network }),
      openRelaySocket: ({ token }) => {
        this.socket = new MemorySocket({ server, clock, link, token });
        return this.socket;
      },
      reportError: (error) => errors.push(error),
    });
  }

  /** Leaves the socket half-open until its heartbeat times out. */
  loseSignal() {
    const { socket } = this;
    socket.isHalfOpen = true;
    this.adapters.clock.setTimeout(() => socket.reset(), HEARTBEAT_TIMEOUT_MS);
  }
}

/** Real clients with real SQLite and cryptography, on an in-memory server and a virtual clock. */
export class Simulation {
  errors = [];
  #timers = createClock(START_TIME);
  #phones = [];

  clock = {
    now: () => this.#timers.now,
    setTimeout: (callback, delayMs) => this.#timers.setTimeout(callback, delayMs),
    clearTimeout: (timer) => this.#timers.clearTimeout(timer),
  };

  server = new MemoryServer(this.clock);

  async createPhone(displayName, phoneE164 = allocatePhoneNumber()) {
    const phone = new SimulatedPhone(this);
    this.#phones.push(phone);
    await phone.open();
    await this.advanceUntilSettled(
      phone.signIn({ phoneE164, displayName, readCode: () => '000000' }),
    );
    await this.advanceUntilSettled(phone.waitForConnection());
    return phone;
  }

  /** Advances the clock, and throws the first unexpected error that a phone has reported. */
  async advanceTime(durationMs = MINUTE_MS) {
    await this.#timers.tickAsync(durationMs);
    if (this.errors.length > 0) throw this.errors[0];
  }

  /** Advances the clock until `promise` settles, and returns its result. */
  async advanceUntilSettled(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    while (!isSettled) await this.advanceTime(50);
    return promise;
  }

  countPendingTimers() {
    return this.#timers.countTimers();
  }

  async stop() {
    for (const phone of this.#phones) {
      await phone.close();
      await phone.adapters.database.deleteDatabase();
    }
  }
}
