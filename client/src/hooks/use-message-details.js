import { useCallback } from 'react';

import { useLiveQuery } from './use-live-query';
import { listMessageRecipients } from '../db/deliveries';
import { attachGroupSenders } from '../db/groups';
import { getMessage } from '../db/messages';

const DETAIL_TABLES = ['messages', 'deliveries', 'contacts'];

async function loadMessageDetails(db, messageId) {
  const storedMessage = await getMessage(db, messageId);
  if (!storedMessage) return null;
  const [message] = await attachGroupSenders(db, [storedMessage]);
  return { message, recipients: await listMessageRecipients(db, messageId) };
}

/** Returns `{ data, error }`. `data` is `{ message, recipients }`, or null without that message. */
export function useMessageDetails(messageId) {
  const query = useCallback((db) => loadMessageDetails(db, messageId), [messageId]);
  return useLiveQuery(query, DETAIL_TABLES);
}
