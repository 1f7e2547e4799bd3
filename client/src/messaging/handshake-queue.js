import { Mutex } from 'async-mutex';

import { yieldToEventLoop } from '../utils/clock';

/**
 * Runs each received handshake message in a task of its own. One takes 40 to 100 ms on Hermes, and
 * a group's members answer together.
 */
export class HandshakeQueue {
  #clock;
  #mutex = new Mutex();

  constructor({ clock }) {
    this.#clock = clock;
  }

  async runStep(step) {
    const result = await this.#mutex.runExclusive(async () => {
      await yieldToEventLoop(this.#clock);
      return step();
    });
    // Steps that were queued together return together, so their next envelopes share a frame.
    return this.#mutex.runExclusive(() => result);
  }
}
