import { randomBytes } from '@noble/hashes/utils.js';

import { BLOB_KEY_BYTES, ENCRYPTION_KEY_BYTES, MAX_ATTACHMENT_BYTES } from './constants';
import { MediaError } from './errors';
import { getLocalPath, isMimeType, UNKNOWN_MIME_TYPE } from './file-types';
import { MESSAGE_TEXT_LIMIT } from '../constants/limits';
import { getAttachment, insertAttachment, updateAttachment } from '../db/attachments';
import { getAudience } from '../messaging/addressing';
import { generateMessageId } from '../messaging/message-id';
import { normalizeMessageText, saveOutgoingMessage } from '../messaging/outgoing-messages';
import { isWithinLimit } from '../utils/text';

export function assertFileSize(sizeBytes) {
  if (sizeBytes === 0) throw new MediaError('file_empty');
  if (sizeBytes > MAX_ATTACHMENT_BYTES) throw new MediaError('file_too_large');
}

async function storeFile(files, localPath, { bytes, uri }) {
  try {
    await (bytes ? files.writeBytes(localPath, 0, bytes) : files.importFile(uri, localPath));
  } catch (cause) {
    throw new MediaError('file_not_saved', { cause });
  }
}

/**
 * Stores a copy of a file, and commits and returns its queued message. The upload continues in
 * the background, also across restarts.
 * @param content `{ kind, details, mime, caption?, isForwarded? }`, with `uri` or `bytes`.
 */
export async function sendAttachment(context, conversationId, content) {
  const { files } = context.adapters;
  const body = normalizeMessageText(content.caption ?? '');
  if (!isWithinLimit(body, MESSAGE_TEXT_LIMIT)) throw new MediaError('caption_too_long');
  const mime = isMimeType(content.mime) ? content.mime : UNKNOWN_MIME_TYPE;
  const { id, wireId } = generateMessageId();
  const localPath = getLocalPath(id, mime);
  try {
    await storeFile(files, localPath, content);
    const sizeBytes = await files.getSize(localPath);
    assertFileSize(sizeBytes);
    return await context.database.runInTransaction(async (tx) => {
      const { peerIds } = await getAudience(context, tx, conversationId);
      const message = await saveOutgoingMessage(context, tx, {
        id,
        wireId,
        conversationId,
        kind: content.kind,
        body: body || null,
        details: { ...content.details, sizeBytes },
        isForwarded: content.isForwarded,
      });
      await insertAttachment(tx, {
        messageId: id,
        mime,
        sizeBytes,
        blobKey: randomBytes(BLOB_KEY_BYTES),
        encKey: randomBytes(ENCRYPTION_KEY_BYTES),
        localPath,
        downloadState: 'done',
      });
      await updateAttachment(tx, id, { uploadState: 'queued', recipientIds: peerIds });
      return message;
    });
  } catch (error) {
    await files.deleteFile(localPath);
    throw error;
  }
}

/** Sends the stored file of `message` to another conversation, under new keys. */
export async function forwardAttachment(context, message, conversationId) {
  const attachment = await getAttachment(context.database, message.id);
  if (attachment?.downloadState !== 'done') throw new MediaError('file_not_downloaded');
  return sendAttachment(context, conversationId, {
    kind: message.kind,
    details: message.details,
    caption: message.body,
    isForwarded: true,
    mime: attachment.mime,
    uri: await context.adapters.files.getUri(attachment.localPath),
  });
}
