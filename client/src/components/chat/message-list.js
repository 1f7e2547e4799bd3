import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutgoing } from './bubble';
import { MessageRow } from './message-row';
import { buildMessageRows } from './message-rows';
import { useMessageHistory } from '../../hooks/use-conversation';
import { useAccountContext } from '../../hooks/use-runtime';
import { ErrorBanner } from '../ui/banner';
import { EmptyState } from '../ui/empty-state';
import { Spinner } from '../ui/spinner';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const CONTENT_STYLE = { paddingBottom: 10 };

export function MessageList({ conversation }) {
  const { t } = useTranslation();
  const { clock } = useAccountContext();
  const listRef = useRef(null);
  const { messages, error, loadOlderMessages } = useMessageHistory(conversation.id);
  const rows = useMemo(
    () => messages && buildMessageRows(messages, clock.now()),
    [messages, clock],
  );

  const lastMessage = messages?.at(-1);
  const lastOutgoingId = lastMessage && isOutgoing(lastMessage) ? lastMessage.id : null;
  const scrolledMessageId = useRef(null);
  // A message that is sent from another screen is scrolled to on the return.
  useFocusEffect(
    useCallback(() => {
      if (!lastOutgoingId || lastOutgoingId === scrolledMessageId.current) return;
      scrolledMessageId.current = lastOutgoingId;
      listRef.current?.scrollToEnd({ animated: false });
    }, [lastOutgoingId]),
  );

  if (error) return <ErrorBanner error={error} className="m-4" />;
  if (!rows) return <Spinner className="flex-1" />;
  if (rows.length === 0) {
    return (
      <EmptyState
        sticker="hello"
        title={t('conversation.emptyTitle')}
        description={t('conversation.emptyDescription')}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.message.id}
      getItemType={(row) => row.message.kind}
      renderItem={({ item }) => <MessageRow row={item} conversation={conversation} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={loadOlderMessages}
      onStartReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
