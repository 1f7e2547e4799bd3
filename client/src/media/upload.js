import { randomBytes } from '@noble/hashes/utils.js';

import { ENCRYPTED_CHUNK_BYTES, getBlobSize, hashFile, readEncryptedChunk } from './chunks';
import { BLOB_KEY_BYTES } from './constants';
import { uploadBlobRange } from '../api/blobs';
import { SECOND_MS } from '../constants/time';
import { getAttachment, listPendingUploads, updateAttachment } from '../db/attachments';
import { saveQueuedDelivery, setDeliveryStatus } from '../db/deliveries';
import { getMessage, setMessageStatus } from '../db/messages';
import { getAudience } from '../messaging/addressing';
import { refreshMessageStatus } from '../messaging/delivery-status';
import { enqueueMessage } from '../messaging/outgoing-messages';

const NO_BYTES = new Uint8Array(0);

export function isUploadPending(attachment) {
  return attachment.uploadState === 'queued' || attachment.uploadState === 'uploading';
}

async function stopUpload(tx, messageId, failureReason) {
  const attachment = await getAttachment(tx, messageId);
  if (!attachment || !isUploadPending(attachment)) return;
  await updateAttachment(tx, messageId, { uploadState: 'stopped' });
  await setMessageStatus(tx, messageId, { status: 'failed', failureReason });
  // Copies from an earlier upload keep their status.
  await refreshMessageStatus(tx, messageId);
}

/** Stops the upload and fails its message. Retry continues from the same offset. */
export function cancelUpload({ database }, messageId) {
  return database.runInTransaction((tx) => stopUpload(tx, messageId, 'uploadCancelled'));
}

/** Fails the copies for `peerId` that are not in the outbox yet, because they await their upload. */
export async function failUploadingCopies(tx, peerId, failureReason) {
  for (const { messageId, conversationId, recipientIds } of await listPendingUploads(tx, peerId)) {
    const otherIds = recipientIds.filter((recipientId) => recipientId !== peerId);
    await updateAttachment(tx, messageId, { recipientIds: otherIds });
    await saveQueuedDelivery(tx, { messageId, peerId, conversationId, sequence: null });
    await setDeliveryStatus(tx, messageId, peerId, { status: 'failed', failureReason });
    if (otherIds.length === 0) await stopUpload(tx, messageId, failureReason);
  }
}

async function markRecipientsRegistered(tx, { messageId, recipientIds }) {
  const current = await getAttachment(tx, messageId);
  // Retry can add a recipient during the request.
  if (current?.uploadState === 'queued' && current.recipientIds.length === recipientIds.length) {
    await updateAttachment(tx, messageId, { uploadState: 'uploading' });
  }
}

async function enqueueUploadedMessage(context, tx, messageId, expiresAt) {
  const attachment = await getAttachment(tx, messageId);
  if (attachment?.uploadState !== 'uploading') return;
  const message = await getMessage(tx, messageId);
  const audience = await getAudience(context, tx, message.conversationId);
  const peerIds = audience.peerIds.filter((peerId) => attachment.recipientIds.includes(peerId));
  if (peerIds.length === 0) {
    await stopUpload(tx, messageId, 'noRecipients');
    return;
  }
  await updateAttachment(tx, messageId, { uploadState: 'done', recipientIds: [], expiresAt });
  const content = { ...message, attachment: { ...attachment, expiresAt } };
  await enqueueMessage(context, tx, content, { ...audience, peerIds });
}

/** Sends the part of the blob that the server lacks, and then queues the message. */
export async function uploadAttachment(context, attachment, { signal, sizer, onProgress }) {
  const { adapters, clock, database, http } = context;
  const { messageId, blobKey, recipientIds } = attachment;
  const size = getBlobSize(attachment);
  if (recipientIds.length === 0) {
    await database.runInTransaction((tx) => stopUpload(tx, messageId, 'noRecipients'));
    return;
  }

  async function readRequestBytes(offset) {
    const chunkIndex = Math.floor(offset / ENCRYPTED_CHUNK_BYTES);
    const start = offset % ENCRYPTED_CHUNK_BYTES;
    const chunk = await readEncryptedChunk(adapters, attachment, chunkIndex);
    return chunk.subarray(start, start + sizer.getRequestBytes(chunk.length - start));
  }

  const sendBytes = (bytes, params) =>
    sizer.measureRequest(bytes.length, () =>
      uploadBlobRange(http, blobKey, { bytes, params, signal }),
    );

  const isFirstAttempt = attachment.sha256 === null;
  if (isFirstAttempt) {
    await updateAttachment(database, messageId, { sha256: await hashFile(adapters, attachment) });
  }
  // A later attempt starts with an empty request, which returns the server's offset.
  const firstBytes = isFirstAttempt ? await readRequestBytes(0) : NO_BYTES;
  const isQueued = attachment.uploadState === 'queued';
  let status = await sendBytes(
    firstBytes,
    isQueued ? { size, recipients: recipientIds.join('') } : {},
  );
  if (isQueued) await database.runInTransaction((tx) => markRecipientsRegistered(tx, attachment));

  while (status.offset < size) {
    const { offset } = status;
    onProgress(offset / size);
    status = await sendBytes(await readRequestBytes(offset), { offset });
  }
  const expiresAt = clock.now() + status.expiresInSeconds * SECOND_MS;
  await database.runInTransaction((tx) =>
    enqueueUploadedMessage(context, tx, messageId, expiresAt),
  );
}

/** Records an `error` that a plain repetition of the upload would not cure. */
export async function recordUploadFailure(tx, { messageId, uploadState }, error) {
  if (error.code === 'blob_gone' && uploadState === 'uploading') {
    // The server has deleted the abandoned part, so the upload starts again.
    await updateAttachment(tx, messageId, { uploadState: 'queued' });
    return;
  }
  if (error.code === 'blob_forbidden') {
    // Another user has taken the key of the deleted blob.
    await updateAttachment(tx, messageId, { blobKey: randomBytes(BLOB_KEY_BYTES) });
  }
  const isOverQuota = error.code === 'blob_quota_exceeded';
  await stopUpload(tx, messageId, isOverQuota ? 'quotaExceeded' : 'uploadFailed');
}
