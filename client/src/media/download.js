// The attachment's file holds only authenticated plaintext. The ciphertext of an incomplete chunk
// waits in a second file, so the two lengths give the offset to resume from.
import { equalBytes } from '@noble/ciphers/utils.js';

import { countChunks, decryptChunk, ENCRYPTED_CHUNK_BYTES, getBlobSize, hashFile } from './chunks';
import { CHUNK_BYTES } from './constants';
import { MediaError } from './errors';
import { DERIVED_FILE_SUFFIXES, getLocalPath } from './file-types';
import { confirmBlobDownload, downloadBlobRange } from '../api/blobs';
import { getAttachment, insertAttachment, updateAttachment } from '../db/attachments';
import { insertDiscardedFile } from '../db/discarded-files';

// 403 follows when the sender has uploaded an expired blob again for other members.
const UNAVAILABLE_STATUSES = [403, 410];

/** Stores the `attachment` that decodeMessageFields returned with a received `message`. */
export function saveIncomingAttachment(tx, { id, sentAt, attachment }) {
  return insertAttachment(tx, {
    ...attachment,
    messageId: id,
    expiresAt: sentAt + attachment.lifetimeMs,
    localPath: getLocalPath(id, attachment.mime),
    downloadState: 'none',
  });
}

function setDownloadChoice({ database }, messageId, downloadState) {
  return database.runInTransaction(async (tx) => {
    const attachment = await getAttachment(tx, messageId);
    if (['done', 'expired'].includes(attachment?.downloadState)) return;
    await updateAttachment(tx, messageId, { downloadState });
  });
}

/** Downloads the attachment on any network, also across restarts. */
export function requestDownload(context, messageId) {
  return setDownloadChoice(context, messageId, 'downloading');
}

/** Stops the download and keeps the received part. */
export function cancelDownload(context, messageId) {
  return setDownloadChoice(context, messageId, 'cancelled');
}

async function downloadChunk({ adapters, http }, attachment, chunkIndex, options) {
  const { files } = adapters;
  const { signal, sizer, onProgress } = options;
  const partialPath = attachment.localPath + DERIVED_FILE_SUFFIXES.partialChunk;
  const blobSize = getBlobSize(attachment);
  const chunkOffset = chunkIndex * ENCRYPTED_CHUNK_BYTES;
  const ciphertext = new Uint8Array(Math.min(ENCRYPTED_CHUNK_BYTES, blobSize - chunkOffset));
  let receivedBytes = Math.min(await files.getSize(partialPath), ciphertext.length);
  if (receivedBytes > 0) ciphertext.set(await files.readBytes(partialPath, 0, receivedBytes));

  while (receivedBytes < ciphertext.length) {
    const offset = chunkOffset + receivedBytes;
    const missingBytes = ciphertext.length - receivedBytes;
    const byteCount = sizer.getRequestBytes(missingBytes);
    onProgress(offset / blobSize);
    const bytes = await sizer.measureRequest(byteCount, () =>
      downloadBlobRange(http, attachment.blobKey, { offset, byteCount, signal }),
    );
    if (bytes.length !== byteCount) throw new MediaError('file_corrupted');
    ciphertext.set(bytes, receivedBytes);
    if (byteCount < missingBytes) await files.writeBytes(partialPath, receivedBytes, bytes);
    receivedBytes += byteCount;
  }
  await files.deleteFile(partialPath);
  const chunk = await decryptChunk(adapters, attachment, chunkIndex, ciphertext);
  // A write after sign-out would outlive the erasure.
  if (signal.aborted) throw new MediaError('cancelled');
  await files.writeBytes(attachment.localPath, chunkIndex * CHUNK_BYTES, chunk);
}

/** Fetches the missing chunks, and marks the attachment as done once its hash is verified. */
export async function downloadAttachment(context, attachment, options) {
  const { adapters, database } = context;
  const { messageId, localPath, sizeBytes, sha256 } = attachment;
  const chunkCount = countChunks(attachment);
  const storedBytes = await adapters.files.getSize(localPath);
  const firstIndex = storedBytes === sizeBytes ? chunkCount : Math.floor(storedBytes / CHUNK_BYTES);
  for (let chunkIndex = firstIndex; chunkIndex < chunkCount; chunkIndex += 1) {
    await downloadChunk(context, attachment, chunkIndex, options);
  }
  if (!equalBytes(await hashFile(adapters, attachment), sha256)) {
    await adapters.files.deleteFile(localPath);
    throw new MediaError('file_corrupted');
  }
  await updateAttachment(database, messageId, { downloadState: 'done', needsConfirmation: 1 });
}

/** Records an `error` that a plain repetition of the download would not cure. */
export async function recordDownloadFailure(tx, { messageId, localPath }, error) {
  const isUnavailable = UNAVAILABLE_STATUSES.includes(error.status);
  await updateAttachment(tx, messageId, { downloadState: isUnavailable ? 'expired' : 'failed' });
  if (isUnavailable) await insertDiscardedFile(tx, localPath);
}

export function clearPendingConfirmation(db, { messageId }) {
  return updateAttachment(db, messageId, { needsConfirmation: 0 });
}

/** Tells the server that this recipient no longer needs the blob. */
export async function confirmDownload({ database, http }, attachment, { signal }) {
  await confirmBlobDownload(http, attachment.blobKey, { signal });
  await clearPendingConfirmation(database, attachment);
}
