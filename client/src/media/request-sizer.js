import { ENCRYPTED_CHUNK_BYTES } from './chunks';
import { SECOND_MS } from '../constants/time';

const INITIAL_REQUEST_BYTES = 16_000;
const MIN_REQUEST_BYTES = 4000;
const TARGET_REQUEST_MS = 10 * SECOND_MS;
const SLOW_LINK_REQUEST_MS = 2 * SECOND_MS;
const FAILURE_DIVISOR = 4;

/** Sizes requests to the link: large ones save headers, and small ones lose little to a drop. */
export class RequestSizer {
  maxBytes = INITIAL_REQUEST_BYTES;
  /** Whether a request occupies the link for over SLOW_LINK_REQUEST_MS. */
  isLinkSlow = false;
  #clock;

  constructor(clock) {
    this.#clock = clock;
  }

  /** Returns the result of `sendRequest()`, which transfers `byteCount` bytes. */
  async measureRequest(byteCount, sendRequest) {
    const startedAt = this.#clock.now();
    try {
      const result = await sendRequest();
      const elapsedMs = Math.max(1, this.#clock.now() - startedAt);
      const targetBytes = (byteCount * TARGET_REQUEST_MS) / elapsedMs;
      // A short request measures mostly latency, so it never lowers the size.
      const isOverTarget = elapsedMs > TARGET_REQUEST_MS;
      this.#setMaxBytes(isOverTarget ? targetBytes : Math.max(targetBytes, this.maxBytes));
      if (elapsedMs > SLOW_LINK_REQUEST_MS) this.isLinkSlow = true;
      else if (byteCount >= INITIAL_REQUEST_BYTES) this.isLinkSlow = false;
      return result;
    } catch (error) {
      this.#setMaxBytes(this.maxBytes / FAILURE_DIVISOR);
      throw error;
    }
  }

  #setMaxBytes(byteCount) {
    const wholeBytes = Math.floor(byteCount);
    this.maxBytes = Math.min(Math.max(wholeBytes, MIN_REQUEST_BYTES), ENCRYPTED_CHUNK_BYTES);
  }
}
