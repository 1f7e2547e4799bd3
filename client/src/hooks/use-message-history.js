import { useCallback, useState } from 'react';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import {
  findEarlierPosition,
  findLaterPosition,
  findRangeAround,
  listMessagesInRange,
  MAX_POSITION,
  MIN_POSITION,
} from '../db/message-ranges';
import { attachRelations } from '../db/message-relations';

const MESSAGE_TABLES = ['messages', 'reactions', 'contacts'];

/**
 * Loads the messages around `initialAnchorId`, or the latest ones if that is null. `page` is
 * `{ key, anchorId, messages, hasNewerMessages }`. Its `key` changes with each `loadAround`.
 */
export function useMessageHistory(conversationId, initialAnchorId) {
  const { database } = useAccountContext();
  const createRequest = (key, anchorId) => ({
    key,
    anchorId,
    rangePromise: findRangeAround(database, conversationId, anchorId),
  });
  const [request, setRequest] = useState(() => createRequest(0, initialAnchorId));
  const query = useCallback(
    async (db) => {
      const { key, anchorId, rangePromise } = request;
      const range = await rangePromise;
      const messages = await attachRelations(
        db,
        await listMessagesInRange(db, conversationId, range),
      );
      return { key, anchorId, range, messages, hasNewerMessages: range.end !== MAX_POSITION };
    },
    [conversationId, request],
  );
  const { data: page, error } = useLiveQuery(query, MESSAGE_TABLES);

  /** Moves the range's `bound`, 'start' or 'end', unless another range is already requested. */
  function extendRange(bound, findPosition) {
    if (page.key !== request.key) return;
    const rangePromise = findPosition(database, conversationId, page.range[bound]).then(
      (position) => ({ ...page.range, [bound]: position }),
    );
    setRequest({ ...request, rangePromise });
  }

  return {
    page,
    error,
    loadAround: (anchorId) => setRequest(createRequest(request.key + 1, anchorId)),
    loadOlderMessages() {
      if (page.range.start !== MIN_POSITION) extendRange('start', findEarlierPosition);
    },
    loadNewerMessages() {
      if (page.hasNewerMessages) extendRange('end', findLaterPosition);
    },
  };
}
