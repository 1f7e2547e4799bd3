import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatMenu } from './chat-menu';
import { ChatRow } from './chat-row';
import { SearchResults } from './search-results';
import { TEXT_MESSAGE_BYTES } from '../../constants/data-costs';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { QueryFallback } from '../app/query-fallback';
import { Button } from '../ui/button';
import { DataChip } from '../ui/data-chip';
import { EmptyState } from '../ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../ui/floating-button';
import { Presence } from '../ui/presence';
import { Text } from '../ui/text';

const openNewChat = () => router.navigate('/new-chat');

function EmptyChatList() {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <EmptyState
        sticker="hello"
        title={t('chats.emptyTitle')}
        description={t('chats.emptyDescription')}
      >
        <Button icon={SquarePen} label={t('chats.startChat')} onPress={openNewChat} />
      </EmptyState>
      {!isShortScreen && (
        <View className="flex-row flex-wrap items-center justify-center gap-2 p-4">
          <Text variant="small" color="text-muted">
            {t('chats.textCost')}
          </Text>
          <DataChip kind="upload" byteCount={TEXT_MESSAGE_BYTES} />
        </View>
      )}
    </>
  );
}

function AllChats({ conversations, onOpenMenu }) {
  const { t } = useTranslation();
  return (
    <>
      <FlashList
        data={conversations}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => <ChatRow conversation={item} onOpenMenu={onOpenMenu} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={FLOATING_BUTTON_CLEARANCE}
      />
      <FloatingButton icon={SquarePen} label={t('newChat.title')} onPress={openNewChat} />
    </>
  );
}

/** Lists `conversations`, or the search results unless `query` is empty. */
export function ChatList({ conversations, error, query, onRetry }) {
  const [menuConversationId, setMenuConversationId] = useState(null);
  if (!conversations) return <QueryFallback error={error} onRetry={onRetry} />;
  if (conversations.length === 0 && query === '') return <EmptyChatList />;
  const listProps = { conversations, onOpenMenu: setMenuConversationId };
  return (
    <View className="flex-1">
      {query === '' ? <AllChats {...listProps} /> : <SearchResults {...listProps} query={query} />}
      <Presence>
        {menuConversationId && (
          <ChatMenu
            conversationId={menuConversationId}
            onClose={() => setMenuConversationId(null)}
          />
        )}
      </Presence>
    </View>
  );
}
