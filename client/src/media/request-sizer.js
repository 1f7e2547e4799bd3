import { ENCRYPTED_CHUNK_BYTES } from './chunks';
import { SECOND_MS } from '../constants/time';

const INITIAL_REQUEST_BYTES = 16_000;
const MIN_REQUEST_BYTES = 4000;
// A text waits in the link's queue behind the current request.
const TARGET_REQUEST_MS = 5 * SECOND_MS;
// Headers add about 3% to a request of this size, so it may take up to MAX_REQUEST_MS.
const EFFICIENT_REQUEST_BYTES = 20_000;
const MAX_REQUEST_MS = 10 * SECOND_MS;
const SLOW_LINK_REQUEST_MS = 2 * SECOND_MS;
const FAILURE_DIVISOR = 4;

function getTargetBytes(bytesPerMs) {
  const efficientBytes = Math.min(EFFICIENT_REQUEST_BYTES, bytesPerMs * MAX_REQUEST_MS);
  return Math.max(efficientBytes, bytesPerMs * TARGET_REQUEST_MS);
}

/** Sizes requests to the link: large ones save headers, and small ones lose little to a drop. */
export class RequestSizer {
  /** Whether a request occupies the link for over SLOW_LINK_REQUEST_MS. */
  isLinkSlow = false;
  #targetBytes = INITIAL_REQUEST_BYTES;
  #clock;

  constructor(clock) {
    this.#clock = clock;
  }

  /** Divides `remainingBytes` evenly, because a small last request would cost a whole round trip. */
  getRequestBytes(remainingBytes) {
    const requestCount = Math.max(1, Math.round(remainingBytes / this.#targetBytes));
    return Math.ceil(remainingBytes / requestCount);
  }

  /** Returns the result of `sendRequest()`, which transfers `byteCount` bytes. */
  async measureRequest(byteCount, sendRequest) {
    const startedAt = this.#clock.now();
    try {
      const result = await sendRequest();
      const elapsedMs = Math.max(1, this.#clock.now() - startedAt);
      const targetBytes = getTargetBytes(byteCount / elapsedMs);
      // A short request measures mostly latency, so it never lowers the size.
      const isOverTarget = elapsedMs > TARGET_REQUEST_MS;
      this.#setTargetBytes(isOverTarget ? targetBytes : Math.max(targetBytes, this.#targetBytes));
      if (elapsedMs > SLOW_LINK_REQUEST_MS) this.isLinkSlow = true;
      else if (byteCount >= INITIAL_REQUEST_BYTES) this.isLinkSlow = false;
      return result;
    } catch (error) {
      this.#setTargetBytes(this.#targetBytes / FAILURE_DIVISOR);
      throw error;
    }
  }

  #setTargetBytes(byteCount) {
    this.#targetBytes = Math.min(Math.max(byteCount, MIN_REQUEST_BYTES), ENCRYPTED_CHUNK_BYTES);
  }
}
