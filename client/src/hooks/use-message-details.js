import { useCallback } from 'react';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { listMessageRecipients } from '../db/deliveries';
import { attachGroupSenders, GROUP_TABLES } from '../db/groups';
import { getMessage } from '../db/messages';
import { readAudience } from '../messaging/addressing';

const DETAIL_TABLES = ['messages', 'deliveries', 'contacts', ...GROUP_TABLES];

async function loadMessageDetails(context, messageId) {
  const db = context.database;
  const storedMessage = await getMessage(db, messageId);
  if (!storedMessage) return null;
  const [message] = await attachGroupSenders(db, [storedMessage]);
  const { peerIds } = await readAudience(context, db, message.conversationId);
  const recipients = (await listMessageRecipients(db, messageId)).map((recipient) => ({
    ...recipient,
    isInAudience: peerIds.includes(recipient.userId),
  }));
  return { message, recipients };
}

/** Returns `{ data, error }`. `data` is `{ message, recipients }`, or null without that message. */
export function useMessageDetails(messageId) {
  const context = useAccountContext();
  const query = useCallback(() => loadMessageDetails(context, messageId), [context, messageId]);
  return useLiveQuery(query, DETAIL_TABLES);
}
