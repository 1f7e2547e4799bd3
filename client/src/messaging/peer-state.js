/** What the outbox holds in memory about one peer. A restart loses it safely. */
export class PeerState {
  /**
   * Set while a reply is awaited: `{ startedAt, hasRequestedPush, isAcked }`. No further envelope
   * is sent until a reply, a request or a reconnect clears it.
   */
  awaitedReply = null;
  /** The latest initiation, until its response arrives. */
  handshake = null;
  /** The peer rejected the stored session, so the next envelope is an initiation. */
  needsHandshake = false;
  /** This phone's call awaits an answer, and counts as a message in the outbox. */
  isCallRinging = false;
  /** This phone's call uses the outbound session, which is therefore not replaced for its age. */
  isSessionInCall = false;
  rejectCount = 0;
  /** Consecutive failures of a key lookup or a database write. */
  errorCount = 0;

  #clock;
  #timers = new Map();

  constructor(clock) {
    this.#clock = clock;
  }

  hasTimer(name) {
    return this.#timers.has(name);
  }

  /** Starts the timer `name`, replacing a running one. */
  startTimer(name, delayMs, callback) {
    this.#clock.clearTimeout(this.#timers.get(name));
    const handleTimeout = () => {
      this.#timers.delete(name);
      callback();
    };
    this.#timers.set(name, this.#clock.setTimeout(handleTimeout, delayMs));
  }

  /** Cancels the timers and forgets earlier failures. */
  resetFailures() {
    for (const timer of this.#timers.values()) this.#clock.clearTimeout(timer);
    this.#timers.clear();
    this.needsHandshake = false;
    this.rejectCount = 0;
    this.errorCount = 0;
  }
}
