import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { getContact } from '../db/contacts';
import { getConversation } from '../db/conversations';
import { attachGroupSenders, GROUP_TABLES } from '../db/groups';
import { listLatestMessages } from '../db/messages';
import { updateVisibility } from '../messaging/read-positions';

const PAGE_SIZE = 50;
const CONVERSATION_TABLES = ['conversations', 'contacts', ...GROUP_TABLES];
const MESSAGE_TABLES = ['messages', 'contacts'];

/** Returns the conversation, undefined while it loads, or null if there is none. */
export function useConversation(conversationId) {
  const query = useCallback(
    async (db) => {
      const conversation = await getConversation(db, conversationId);
      if (conversation) return conversation;
      // A direct conversation is stored with its first message.
      const contact = await getContact(db, conversationId);
      return contact && { id: conversationId, type: 'direct', ...contact };
    },
    [conversationId],
  );
  return useLiveQuery(query, CONVERSATION_TABLES).data;
}

export function useMessageHistory(conversationId) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useCallback(
    async (db) => attachGroupSenders(db, await listLatestMessages(db, conversationId, limit)),
    [conversationId, limit],
  );
  const { data: messages, error } = useLiveQuery(query, MESSAGE_TABLES);

  function loadOlderMessages() {
    if (messages?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { messages, error, loadOlderMessages };
}

/** Marks the conversation as on screen while its route has the focus. */
export function useConversationVisibility(conversationId) {
  const context = useAccountContext();
  useFocusEffect(
    useCallback(() => {
      updateVisibility(context, { openConversationId: conversationId });
      context.tasks.run(() => context.directory.refreshStaleProfile(conversationId));
      return () => {
        if (context.visibility.openConversationId !== conversationId) return;
        updateVisibility(context, { openConversationId: null });
      };
    }, [context, conversationId]),
  );
}
