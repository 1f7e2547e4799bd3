import { useCallback } from 'react';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { getConversation } from '../db/conversations';
import { measureStorageUsage } from '../media/storage-usage';

const STORAGE_TABLES = ['attachments', 'messages', 'conversations', 'discardedFiles'];

async function queryStorageUsage(context) {
  const rows = await measureStorageUsage(context);
  const entries = await Promise.all(
    rows.map(async (row) => ({
      ...row,
      conversation: await getConversation(context.database, row.conversationId),
    })),
  );
  return { entries, totalBytes: rows.reduce((total, row) => total + row.sizeBytes, 0) };
}

/** `data` is `{ totalBytes, entries }`, with each entry `{ conversation, fileCount, sizeBytes }`. */
export function useStorageUsage() {
  const context = useAccountContext();
  const query = useCallback(() => queryStorageUsage(context), [context]);
  return useLiveQuery(query, STORAGE_TABLES);
}
