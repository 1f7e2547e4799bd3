import { DERIVED_FILE_SUFFIXES } from './file-types';
import { listStoppedDownloads, listStorageUsage } from '../db/attachments';

async function measurePartialDownload(files, localPath) {
  const chunkPath = localPath + DERIVED_FILE_SUFFIXES.partialChunk;
  return (await files.getSize(localPath)) + (await files.getSize(chunkPath));
}

/**
 * Resolves to `{ conversationId, fileCount, sizeBytes }` for each conversation's complete files and
 * stopped downloads, largest first.
 */
export async function measureStorageUsage({ adapters, database }) {
  const rows = await listStorageUsage(database);
  const entries = new Map(rows.map((row) => [row.conversationId, row]));
  for (const { conversationId, localPath } of await listStoppedDownloads(database, null)) {
    const byteCount = await measurePartialDownload(adapters.files, localPath);
    if (byteCount === 0) continue;
    const entry = entries.get(conversationId) ?? { conversationId, fileCount: 0, sizeBytes: 0 };
    entry.fileCount += 1;
    entry.sizeBytes += byteCount;
    entries.set(conversationId, entry);
  }
  return [...entries.values()].sort((first, second) => second.sizeBytes - first.sizeBytes);
}
