import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { EntryMotion } from './entry-motion';
import { MessageRow } from './message-row';
import { buildMessageRows } from './message-rows';
import { ScrollToLatestButton } from './scroll-to-latest-button';
import { useListEnd } from '../../hooks/use-list-end';
import { useUnseenCount } from '../../hooks/use-new-messages';
import { useAccountContext } from '../../hooks/use-runtime';

const ANCHORING = { startRenderingFromBottom: true };

/** Renders the loaded page of `history`. `navigation` is its result of useMessageNavigation. */
export function MessageScroller({
  conversation,
  unreadSummary,
  history,
  navigation,
  newMessageIds,
}) {
  const { clock } = useAccountContext();
  const { key, anchorId, messages } = history.page;
  const { listRef, highlightedId, scrollToLatest } = navigation;
  const { unseenCount, markSeen } = useUnseenCount(conversation.id, unreadSummary.readPosition);
  const listEnd = useListEnd(listRef, history.page, { isJumping: highlightedId !== null });
  const rows = useMemo(
    () => buildMessageRows(messages, clock.now(), unreadSummary),
    [messages, clock, unreadSummary],
  );
  const anchorIndex = messages.findIndex(({ id }) => id === anchorId);
  const lastMessageId = messages.at(-1)?.id;

  const renderRow = useCallback(
    ({ item: row }) => (
      <EntryMotion messageId={row.message.id} newMessageIds={newMessageIds}>
        <MessageRow
          row={row}
          conversation={conversation}
          isHighlighted={row.message.id === highlightedId}
        />
        {/* FlashList ignores content padding when it aligns a short list with the bottom. */}
        {row.message.id === lastMessageId && <View className="h-2.5" />}
      </EntryMotion>
    ),
    [conversation, highlightedId, lastMessageId, newMessageIds],
  );

  function recordScrollPosition({ nativeEvent }) {
    const list = listRef.current;
    if (!list) return;
    listEnd.recordOffset(nativeEvent);
    const lastVisibleMessage = messages[list.computeVisibleIndices().endIndex];
    if (lastVisibleMessage) markSeen(lastVisibleMessage);
  }

  return (
    <View className="flex-1" onLayout={listEnd.handleLayout}>
      <FlashList
        key={key}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.message.id}
        getItemType={(row) => row.message.kind}
        renderItem={renderRow}
        initialScrollIndex={anchorIndex === -1 ? undefined : anchorIndex}
        maintainVisibleContentPosition={ANCHORING}
        onLoad={recordScrollPosition}
        onScroll={recordScrollPosition}
        onContentSizeChange={listEnd.handleContentSizeChange}
        onStartReached={history.loadOlderMessages}
        onStartReachedThreshold={1}
        onEndReached={history.loadNewerMessages}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
      />
      {!listEnd.isAtEnd && (
        <ScrollToLatestButton unseenCount={unseenCount} onPress={scrollToLatest} />
      )}
    </View>
  );
}
