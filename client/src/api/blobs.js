import { base64url } from '@scure/base';

import { MINUTE_MS } from '../constants/time';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Android's timeout covers the whole request, so it allows for a transfer at 16 kbps.
const TIMEOUT_MS_PER_BYTE = 0.5;

const getBlobPath = (blobKey) => `/blobs/${base64url.encode(blobKey)}`;

const getTimeoutMs = (byteCount) => MINUTE_MS + Math.ceil(byteCount * TIMEOUT_MS_PER_BYTE);

/**
 * @param params `{ offset }`, and `{ size, recipients }` to create the blob.
 * @returns {Promise<Schemas['UploadStatus']>}
 */
export async function uploadBlobRange(http, blobKey, { bytes, params, signal }) {
  // axios sends a view's whole backing buffer, so copy the view.
  const response = await http.put(getBlobPath(blobKey), new Uint8Array(bytes).buffer, {
    params,
    signal,
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: getTimeoutMs(bytes.length),
  });
  return response.data;
}

export async function downloadBlobRange(http, blobKey, { offset, byteCount, signal }) {
  const response = await http.get(getBlobPath(blobKey), {
    signal,
    headers: { Range: `bytes=${offset}-${offset + byteCount - 1}` },
    responseType: 'arraybuffer',
    timeout: getTimeoutMs(byteCount),
  });
  return new Uint8Array(response.data);
}

export async function confirmBlobDownload(http, blobKey, { signal }) {
  await http.post(`${getBlobPath(blobKey)}/confirm`, undefined, { signal });
}
