import { resumeConnection } from '../account/connectivity';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { listOutboxPeers } from '../db/outbox';

// Long enough for a push to wake the peer, and shorter than the 30 s that iOS grants a push.
const EXCHANGE_IDLE_TIMEOUT_MS = 25 * SECOND_MS;
// iOS suspends an app about 5 s after it leaves the screen.
const SUSPEND_IDLE_TIMEOUT_MS = 3 * SECOND_MS;
const MAX_HOLD_MS = 3 * MINUTE_MS;

/**
 * Resolves when a connected socket has been silent for `idleTimeoutMs`, when `signal` aborts, or
 * after MAX_HOLD_MS.
 */
function waitForIdleSocket({ clock, connection }, idleTimeoutMs, signal) {
  return new Promise((resolve) => {
    const deadlineTimer = clock.setTimeout(finishWait, MAX_HOLD_MS);
    let idleTimer = null;

    function restartIdleTimer() {
      clock.clearTimeout(idleTimer);
      if (connection.isConnected) idleTimer = clock.setTimeout(finishWait, idleTimeoutMs);
    }

    function finishWait() {
      clock.clearTimeout(deadlineTimer);
      clock.clearTimeout(idleTimer);
      connection.off('status', restartIdleTimer).off('relayEvent', restartIdleTimer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }

    connection.on('status', restartIdleTimer).on('relayEvent', restartIdleTimer);
    signal.addEventListener('abort', finishWait);
    if (signal.aborted) finishWait();
    else restartIdleTimer();
  });
}

/**
 * Opens and closes the relay socket while the app is in the background.
 *
 * The relay pushes at once to a phone without a socket, but only after 45 s to one whose socket is
 * frozen, so an idle socket is closed. Without a push adapter that would only cost a reconnect, and
 * the socket stays open for as long as the system allows.
 */
export class BackgroundConnection {
  #context;
  #holdCount = 0;
  #stopController = new AbortController();

  constructor(context) {
    const { events, tasks, visibility } = context;
    this.#context = context;
    events.on('stop', () => this.#stopController.abort());
    events.on('foregroundChanged', (isForeground) => {
      if (!isForeground) tasks.run(() => this.#prepareForSuspension());
    });
    for (const event of ['networkChanged', 'callEnded']) {
      events.on(event, () => {
        if (!visibility.isForeground) this.#holdSocket(EXCHANGE_IDLE_TIMEOUT_MS);
      });
    }
  }

  /** Connects, exchanges what is waiting and notifies. Resolves when the app may be suspended. */
  async runExchange() {
    resumeConnection(this.#context);
    // Not `isConnected`, which is also false after a cold start until the network adapter reports.
    if (this.#context.network.type !== 'none') await this.#holdSocket(EXCHANGE_IDLE_TIMEOUT_MS);
    await this.#context.notifier.refreshNotifications();
  }

  async #prepareForSuspension() {
    const peers = await listOutboxPeers(this.#context.database);
    const hasMessages = peers.some(({ messageCount }) => messageCount > 0);
    await this.#holdSocket(hasMessages ? EXCHANGE_IDLE_TIMEOUT_MS : SUSPEND_IDLE_TIMEOUT_MS);
  }

  async #holdSocket(idleTimeoutMs) {
    this.#holdCount += 1;
    await waitForIdleSocket(this.#context, idleTimeoutMs, this.#stopController.signal);
    this.#holdCount -= 1;
    if (this.#context.adapters.push && !this.#isSocketInUse())
      this.#context.connection.disconnect();
  }

  #isSocketInUse() {
    const { calls, stayConnected, visibility } = this.#context;
    return (
      this.#holdCount > 0 ||
      visibility.isForeground ||
      stayConnected.isRunning ||
      calls.isInProgress
    );
  }
}
