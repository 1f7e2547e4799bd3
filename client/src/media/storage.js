import { DERIVED_FILE_SUFFIXES } from './file-types';
import {
  listClearableAttachments,
  listStoppedDownloads,
  updateAttachment,
} from '../db/attachments';
import { deleteDiscardedFiles, insertDiscardedFile } from '../db/discarded-files';

/** Erases discarded files and the files derived from them. No transfer may be writing to them. */
export async function eraseDiscardedFiles({ adapters, database }, localPaths) {
  if (localPaths.length === 0) return;
  for (const localPath of localPaths) {
    for (const suffix of ['', ...Object.values(DERIVED_FILE_SUFFIXES)]) {
      await adapters.files.deleteFile(localPath + suffix);
    }
  }
  await deleteDiscardedFiles(database, localPaths);
}

/**
 * Erases the files of one conversation, or of all, and resolves to their total bytes. Their
 * messages then show "No longer available". A file that is still to be delivered is kept.
 */
export function clearMedia({ database }, conversationId = null) {
  return database.runInTransaction(async (tx) => {
    const attachments = await listClearableAttachments(tx, conversationId);
    for (const { messageId, localPath } of attachments) {
      await updateAttachment(tx, messageId, { downloadState: 'expired' });
      await insertDiscardedFile(tx, localPath);
    }
    for (const { localPath } of await listStoppedDownloads(tx, conversationId)) {
      await insertDiscardedFile(tx, localPath);
    }
    return attachments.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  });
}
