import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useMessageEvent } from './use-new-messages';

const HIGHLIGHT_DURATION_MS = 2000;

/** Moves the FlashList of `listRef` through `history`, a result of useMessageHistory. */
export function useMessageNavigation(conversationId, history, initialHighlightedId) {
  const { page, loadAround } = history;
  const listRef = useRef(null);
  const [highlightedId, setHighlightedId] = useState(initialHighlightedId);
  const [queuedMessageId, setQueuedMessageId] = useState(null);
  const findIndex = (messageId) => page?.messages.findIndex(({ id }) => id === messageId) ?? -1;
  const hasNewerMessages = page?.hasNewerMessages;

  function scrollToMessage(messageId) {
    setHighlightedId(messageId);
    const index = findIndex(messageId);
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    // A new page mounts a new list. Scrolling this one would measure rows, and if that takes over
    // 100 ms, FlashList mistakes the change of height for new content and returns to the end.
    if (index < startIndex || index > endIndex) loadAround(messageId);
    else listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  const scrollToLatest = useCallback(() => {
    if (hasNewerMessages) loadAround(null);
    else listRef.current?.scrollToEnd({ animated: false });
  }, [hasNewerMessages, loadAround]);

  const isHighlightLoaded = findIndex(highlightedId) !== -1;
  useEffect(() => {
    if (!isHighlightLoaded) return undefined;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId, isHighlightLoaded]);

  useMessageEvent('messageQueued', conversationId, setQueuedMessageId);
  const isScrollDue =
    queuedMessageId !== null && (hasNewerMessages || findIndex(queuedMessageId) !== -1);
  // A message that is sent from another screen is scrolled to on the return.
  useFocusEffect(
    useCallback(() => {
      if (!isScrollDue) return;
      setQueuedMessageId(null);
      scrollToLatest();
    }, [isScrollDue, scrollToLatest]),
  );

  return { listRef, highlightedId, scrollToMessage, scrollToLatest };
}
