import { useCallback, useEffect, useMemo, useState } from 'react';

import { useLiveQuery } from './use-live-query';
import { filterContacts } from '../contacts/contact-search';
import { getConversationName } from '../contacts/names';
import { listConversations } from '../db/conversations';
import { searchMessages } from '../db/message-search';

const SEARCH_TABLES = ['conversations', 'messages', 'contacts'];
const LIST_TABLES = [...SEARCH_TABLES, 'attachments', 'voiceDrafts'];
const PAGE_SIZE = 50;
// A search can scan every message, so it waits for a pause in typing.
const DEBOUNCE_MS = 150;

export function useConversations() {
  return useLiveQuery(listConversations, LIST_TABLES);
}

/**
 * Searches the names of `conversations` and all messages for `typedQuery`. `results` is
 * `{ query, conversations, matches }` for the latest finished search, or undefined before the first.
 */
export function useChatSearch(conversations, typedQuery) {
  const [{ query, limit }, setRequest] = useState({ query: typedQuery, limit: PAGE_SIZE });
  useEffect(() => {
    const request = { query: typedQuery, limit: PAGE_SIZE };
    const timer = setTimeout(() => setRequest(request), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  const runSearch = useCallback(
    async (db) => ({ query, matches: await searchMessages(db, query, limit) }),
    [query, limit],
  );
  const { data, error, retry } = useLiveQuery(runSearch, SEARCH_TABLES);
  const results = useMemo(
    () =>
      data && {
        ...data,
        conversations: filterContacts(conversations, data.query, getConversationName),
      },
    [conversations, data],
  );

  function loadMoreMatches() {
    if (data?.matches.length === limit) setRequest({ query, limit: limit + PAGE_SIZE });
  }

  return { results, error, retry, loadMoreMatches };
}
