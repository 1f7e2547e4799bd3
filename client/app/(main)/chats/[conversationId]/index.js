import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '../../../../src/components/app/query-fallback';
import { StatusBanners } from '../../../../src/components/app/status-banners';
import { Composer } from '../../../../src/components/chat/composer';
import { ConversationHeader } from '../../../../src/components/chat/conversation-header';
import { MessageEditor } from '../../../../src/components/chat/message-editor';
import { MessageList } from '../../../../src/components/chat/message-list';
import {
  FormerMemberNotice,
  isFormerMember,
} from '../../../../src/components/groups/former-member-notice';
import { MeteredWifiPrompt } from '../../../../src/components/media/metered-wifi-prompt';
import { BlockedNotice } from '../../../../src/components/privacy/blocked-notice';
import { StrangerNotice } from '../../../../src/components/privacy/stranger-notice';
import { Header } from '../../../../src/components/ui/header';
import { Screen } from '../../../../src/components/ui/screen';
import {
  useConversationQuery,
  useConversationVisibility,
  useMessage,
  useUnreadSummary,
} from '../../../../src/hooks/use-conversation';
import { useVoiceNoteInterruption } from '../../../../src/hooks/use-voice-notes';

// iOS 26 goes back on a swipe from anywhere, which would preempt the swipe to reply.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function ConversationFooter({ conversation, editedMessageId, onCloseEditor }) {
  const editedMessage = useMessage(editedMessageId);
  if (conversation.blockedAt) return <BlockedNotice contact={conversation} />;
  if (isFormerMember(conversation)) return <FormerMemberNotice />;
  if (editedMessage) {
    return (
      <MessageEditor
        key={editedMessage.id}
        message={editedMessage}
        conversation={conversation}
        onClose={onCloseEditor}
      />
    );
  }
  return <Composer conversation={conversation} />;
}

function Conversation({ conversationId, messageId }) {
  const conversationQuery = useConversationQuery(conversationId);
  const conversation = conversationQuery.data;
  const { data: unreadSummary, error, retry } = useUnreadSummary(conversationId);
  const [editedMessageId, setEditedMessageId] = useState(null);
  // Becoming visible clears the unread flags, so it waits for their summary.
  useConversationVisibility(conversationId, unreadSummary !== undefined);
  useVoiceNoteInterruption();

  function retryQueries() {
    conversationQuery.retry();
    retry();
  }

  if (conversation === null) return <Redirect href="/" />;
  if (conversation === undefined) {
    return (
      <Screen className="bg-background-chat">
        <Header />
        <QueryFallback error={conversationQuery.error} onRetry={retryQueries} />
      </Screen>
    );
  }
  return (
    <Screen className="bg-surface">
      <ConversationHeader conversation={conversation} />
      <View className="flex-1 bg-background-chat">
        <StatusBanners className="mx-3 mt-2" />
        <StrangerNotice conversation={conversation} />
        <MeteredWifiPrompt />
        {unreadSummary ? (
          <MessageList
            conversation={conversation}
            unreadSummary={unreadSummary}
            targetId={messageId}
            onEdit={setEditedMessageId}
          />
        ) : (
          <QueryFallback error={error} onRetry={retry} />
        )}
      </View>
      <ConversationFooter
        conversation={conversation}
        editedMessageId={editedMessageId}
        onCloseEditor={() => setEditedMessageId(null)}
      />
    </Screen>
  );
}

export default function ConversationScreen() {
  const { conversationId, messageId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Conversation
        key={`${conversationId} ${messageId}`}
        conversationId={conversationId}
        messageId={messageId}
      />
    </>
  );
}
