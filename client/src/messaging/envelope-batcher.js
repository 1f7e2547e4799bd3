import { MAX_UNACKED_BYTES } from './constants';

// The encoded recipient id, flag and framing around an envelope.
const ENTRY_OVERHEAD_BYTES = 13;

/**
 * Collects `{ peerId, envelope, hasMessage, shouldPush }` entries into as few relay events as the
 * socket's window allows. Every frame costs about 130 bytes before its payload.
 */
export class EnvelopeBatcher {
  #sendBatch;
  #entries = [];
  #byteCount = 0;

  /** @param sendBatch receives `{ event, entries, byteCount }`, with entries in wire form. */
  constructor(sendBatch) {
    this.#sendBatch = sendBatch;
  }

  async addEntry(entry) {
    const entryBytes = entry.envelope.length + ENTRY_OVERHEAD_BYTES;
    if (this.#byteCount + entryBytes > MAX_UNACKED_BYTES) await this.flush();
    this.#entries.push(entry);
    this.#byteCount += entryBytes;
  }

  async flush() {
    if (this.#entries.length === 0) return;
    await this.#sendBatch({
      event: this.#entries.some((entry) => entry.hasMessage) ? 'msg:send' : 'msg:read',
      entries: this.#entries.map((entry) => [entry.peerId, entry.envelope, entry.shouldPush]),
      byteCount: this.#byteCount,
    });
    this.#entries = [];
    this.#byteCount = 0;
  }
}

/** Returns the `msg:pending` batch for `entries`, a list of `[peerId, shouldPush]`. */
export function createPendingBatch(entries) {
  return { event: 'msg:pending', entries, byteCount: entries.length * ENTRY_OVERHEAD_BYTES };
}
