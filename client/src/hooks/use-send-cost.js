import { useCallback } from 'react';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { GROUP_TABLES } from '../db/groups';
import { countRecipients, estimateSendBytes } from '../messaging/send-cost';

const RECIPIENT_TABLES = [...GROUP_TABLES, 'sessions'];

/** Returns the estimated bytes of sending `text` to `conversation`, or undefined while it loads. */
export function useSendCost(conversation, text = '') {
  const context = useAccountContext();
  const conversationId = conversation.id;
  const query = useCallback(
    () => countRecipients(context, conversationId),
    [context, conversationId],
  );
  const recipients = useLiveQuery(query, RECIPIENT_TABLES).data;
  return recipients && estimateSendBytes(recipients, text);
}
