import { ApiError } from '../../client/src/api/http-client';
import { DAY_MS, SECOND_MS } from '../../client/src/constants/time';

/** The blob routes on a map, for tests on a virtual clock. */
export class MemoryBlobs {
  /** `{ bytes, offset, recipientIds, expiresAt }` by blob key. */
  entries = new Map();
  uploadedBytes = 0;
  downloadedBytes = 0;
  /** While set, uploads fail with this `{ code, status }`. */
  uploadRefusal = null;

  routes = [
    [/^put \/blobs\/([\w-]+)$/, (request) => this.#writeRange(request)],
    [/^get \/blobs\/([\w-]+)$/, (request) => this.#readRange(request)],
    [/^post \/blobs\/([\w-]+)\/confirm$/, (request) => this.#confirmDownload(request)],
  ];

  #clock;

  constructor(clock) {
    this.#clock = clock;
  }

  #findBlob(key) {
    if (this.entries.get(key)?.expiresAt <= this.#clock.now()) this.entries.delete(key);
    return this.entries.get(key);
  }

  #getBlob(key) {
    const blob = this.#findBlob(key);
    if (!blob) throw new ApiError({ code: 'blob_gone', status: 410 });
    return blob;
  }

  #writeRange({ match: [, key], body, params: { offset = 0, size, recipients = '' } }) {
    if (this.uploadRefusal) throw new ApiError(this.uploadRefusal);
    if (size && !this.#findBlob(key)) {
      this.entries.set(key, { bytes: new Uint8Array(size), offset: 0, recipientIds: new Set() });
    }
    const blob = this.#getBlob(key);
    const now = this.#clock.now();
    for (const userId of recipients.match(/.{8}/g) ?? []) blob.recipientIds.add(userId);
    this.uploadedBytes += body.byteLength;
    if (blob.offset < blob.bytes.length) {
      blob.bytes.set(new Uint8Array(body), offset);
      blob.offset = Math.max(blob.offset, offset + body.byteLength);
      blob.expiresAt = now + (blob.offset === blob.bytes.length ? 7 : 2) * DAY_MS;
    }
    return {
      offset: blob.offset,
      expiresInSeconds: Math.floor((blob.expiresAt - now) / SECOND_MS),
    };
  }

  #readRange({ match: [, key], user, headers }) {
    const blob = this.#getBlob(key);
    if (!blob.recipientIds.has(user.id))
      throw new ApiError({ code: 'blob_forbidden', status: 403 });
    const [first, last] = headers.Range.match(/\d+/g).map(Number);
    const bytes = blob.bytes.slice(first, last + 1);
    this.downloadedBytes += bytes.length;
    return bytes;
  }

  #confirmDownload({ match: [, key], user }) {
    const blob = this.#findBlob(key);
    blob?.recipientIds.delete(user.id);
    if (blob?.recipientIds.size === 0) this.entries.delete(key);
  }
}
