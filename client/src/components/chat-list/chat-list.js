import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatRow } from './chat-row';
import { TEXT_MESSAGE_BYTES } from '../../constants/data-costs';
import { listConversations } from '../../db/conversations';
import { useLiveQuery } from '../../hooks/use-live-query';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { DataChip } from '../ui/data-chip';
import { EmptyState } from '../ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../ui/floating-button';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

const TABLES = ['conversations', 'messages', 'contacts'];

const openNewChat = () => router.navigate('/new-chat');

function EmptyChatList() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        sticker="hello"
        title={t('chats.emptyTitle')}
        description={t('chats.emptyDescription')}
      >
        <Button icon={SquarePen} label={t('chats.startChat')} onPress={openNewChat} />
      </EmptyState>
      <View className="flex-row flex-wrap items-center justify-center gap-2 p-4">
        <Text variant="small" color="text-muted">
          {t('chats.textCost')}
        </Text>
        <DataChip kind="upload" byteCount={TEXT_MESSAGE_BYTES} />
      </View>
    </>
  );
}

export function ChatList() {
  const { t } = useTranslation();
  const { data: conversations, error } = useLiveQuery(listConversations, TABLES);
  if (error) return <ErrorBanner error={error} className="m-4" />;
  if (!conversations) return <Spinner className="flex-1" />;
  if (conversations.length === 0) return <EmptyChatList />;
  return (
    <View className="flex-1">
      <FlashList
        data={conversations}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => <ChatRow conversation={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={FLOATING_BUTTON_CLEARANCE}
      />
      <FloatingButton icon={SquarePen} label={t('newChat.title')} onPress={openNewChat} />
    </View>
  );
}
