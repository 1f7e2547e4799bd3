import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { getContact } from '../db/contacts';
import { getConversation } from '../db/conversations';
import { GROUP_TABLES } from '../db/groups';
import { getUnreadSummary } from '../db/message-ranges';
import { getMessage } from '../db/messages';
import { updateVisibility } from '../messaging/read-positions';

const CONVERSATION_TABLES = ['conversations', 'contacts', ...GROUP_TABLES];
const MESSAGE_TABLES = ['messages'];
const NO_TABLES = [];

/** Returns the live query of the conversation, whose `data` is null if there is none. */
export function useConversationQuery(conversationId) {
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
  return useLiveQuery(query, CONVERSATION_TABLES);
}

/** Returns the conversation, undefined while it loads, or null if there is none. */
export function useConversation(conversationId) {
  return useConversationQuery(conversationId).data;
}

/** Returns the message, undefined while it loads, or null if it is unknown or deleted. */
export function useMessage(messageId = null) {
  const query = useCallback((db) => getMessage(db, messageId), [messageId]);
  const message = useLiveQuery(query, MESSAGE_TABLES).data;
  return message?.kind === 'deleted' ? null : message;
}

/** Returns `{ data, error }` from getUnreadSummary as of the mount. Reading does not change it. */
export function useUnreadSummary(conversationId) {
  const query = useCallback((db) => getUnreadSummary(db, conversationId), [conversationId]);
  return useLiveQuery(query, NO_TABLES);
}

/** Marks the conversation as on screen while it `isLoaded` and its route has the focus. */
export function useConversationVisibility(conversationId, isLoaded) {
  const context = useAccountContext();
  useFocusEffect(
    useCallback(() => {
      if (!isLoaded) return undefined;
      updateVisibility(context, { openConversationId: conversationId });
      context.tasks.run(() => context.directory.refreshStaleProfile(conversationId));
      return () => {
        if (context.visibility.openConversationId !== conversationId) return;
        updateVisibility(context, { openConversationId: null });
      };
    }, [context, conversationId, isLoaded]),
  );
}
