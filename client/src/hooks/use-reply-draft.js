import { useCallback } from 'react';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { getContact } from '../db/contacts';
import { deleteReplyDraft, getReplyTarget } from '../db/reply-drafts';

const REPLY_DRAFT_TABLES = ['replyDrafts', 'messages'];

/** Returns the `replyTarget` that the next message will quote, with its `sender`, if there is one. */
export function useReplyDraft(conversationId) {
  const { database, tasks } = useAccountContext();
  const query = useCallback(
    async (db) => {
      const target = await getReplyTarget(db, conversationId);
      return target && { ...target, sender: await getContact(db, target.senderId) };
    },
    [conversationId],
  );
  const replyTarget = useLiveQuery(query, REPLY_DRAFT_TABLES).data;
  const cancelReply = () => tasks.run(() => deleteReplyDraft(database, replyTarget.id));
  return { replyTarget, cancelReply };
}
