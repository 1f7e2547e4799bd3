import { useCallback } from 'react';

import { useLiveQuery } from './use-live-query';
import { listSharedMedia } from '../db/attachments';

export const PICTURE_KINDS = ['image', 'video'];
export const DOCUMENT_KINDS = ['document'];

const MEDIA_TABLES = ['attachments', 'messages'];

/** Returns `{ data, error }` with the messages of `kinds` whose file is stored, oldest first. */
export function useSharedMedia(conversationId, kinds) {
  const query = useCallback(
    (db) => listSharedMedia(db, conversationId, kinds),
    [conversationId, kinds],
  );
  return useLiveQuery(query, MEDIA_TABLES);
}
