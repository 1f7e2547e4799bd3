import { useCallback, useEffect, useState } from 'react';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { comparePositions, countIncomingMessagesAfter } from '../db/message-ranges';

const MESSAGE_TABLES = ['messages'];

/** Calls the stable `listener(messageId)` for each `event` about a message of the conversation. */
export function useMessageEvent(event, conversationId, listener) {
  const { events } = useAccountContext();
  useEffect(() => {
    function handleMessage(message) {
      if (message.conversationId === conversationId) listener(message.id);
    }
    events.on(event, handleMessage);
    return () => events.off(event, handleMessage);
  }, [events, event, conversationId, listener]);
}

/** Returns a stable Set that collects the ids of the messages sent or received since the mount. */
export function useNewMessageIds(conversationId) {
  const [messageIds] = useState(() => new Set());
  const addMessageId = useCallback((messageId) => messageIds.add(messageId), [messageIds]);
  useMessageEvent('messageQueued', conversationId, addMessageId);
  useMessageEvent('messageReceived', conversationId, addMessageId);
  return messageIds;
}

/** Counts the incoming messages after `readPosition` and after every message given to `markSeen`. */
export function useUnseenCount(conversationId, readPosition) {
  const [seenPosition, setSeenPosition] = useState(readPosition);
  const query = useCallback(
    (db) => countIncomingMessagesAfter(db, conversationId, seenPosition),
    [conversationId, seenPosition],
  );
  const unseenCount = useLiveQuery(query, MESSAGE_TABLES).data ?? 0;

  function markSeen({ sortKey, rowId }) {
    const position = { sortKey, rowId };
    if (comparePositions(position, seenPosition) > 0) setSeenPosition(position);
  }

  return { unseenCount, markSeen };
}
