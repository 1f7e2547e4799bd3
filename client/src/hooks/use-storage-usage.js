import { useLiveQuery } from './use-live-query';
import { listStorageUsage } from '../db/attachments';
import { getConversation } from '../db/conversations';

const STORAGE_TABLES = ['attachments', 'messages', 'conversations'];

async function queryStorageUsage(db) {
  const rows = await listStorageUsage(db);
  const entries = await Promise.all(
    rows.map(async (row) => ({
      ...row,
      conversation: await getConversation(db, row.conversationId),
    })),
  );
  return { entries, totalBytes: rows.reduce((total, row) => total + row.sizeBytes, 0) };
}

/** `data` is `{ totalBytes, entries }`, with each entry `{ conversation, fileCount, sizeBytes }`. */
export function useStorageUsage() {
  return useLiveQuery(queryStorageUsage, STORAGE_TABLES);
}
