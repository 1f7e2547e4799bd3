import { Redirect, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { StatusBanners } from '../../../../src/components/app/status-banners';
import { Composer } from '../../../../src/components/chat/composer';
import { ConversationHeader } from '../../../../src/components/chat/conversation-header';
import { MessageList } from '../../../../src/components/chat/message-list';
import { MeteredWifiPrompt } from '../../../../src/components/media/metered-wifi-prompt';
import {
  FormerMemberNotice,
  isFormerMember,
} from '../../../../src/components/groups/former-member-notice';
import { BlockedNotice } from '../../../../src/components/privacy/blocked-notice';
import { StrangerNotice } from '../../../../src/components/privacy/stranger-notice';
import { Screen } from '../../../../src/components/ui/screen';
import { useConversation, useConversationVisibility } from '../../../../src/hooks/use-conversation';
import { useVoiceNoteInterruption } from '../../../../src/hooks/use-voice-notes';

function ConversationFooter({ conversation }) {
  if (conversation.blockedAt) return <BlockedNotice contact={conversation} />;
  if (isFormerMember(conversation)) return <FormerMemberNotice />;
  return <Composer conversation={conversation} />;
}

export default function ConversationScreen() {
  const { conversationId } = useLocalSearchParams();
  const conversation = useConversation(conversationId);
  useConversationVisibility(conversationId);
  useVoiceNoteInterruption();
  if (conversation === null) return <Redirect href="/" />;
  if (conversation === undefined) return <Screen className="bg-background-chat" />;
  return (
    <Screen key={conversation.id} className="bg-surface">
      <ConversationHeader conversation={conversation} />
      <View className="flex-1 bg-background-chat">
        <StatusBanners className="mx-3 mt-2" />
        <StrangerNotice conversation={conversation} />
        <MeteredWifiPrompt />
        <MessageList conversation={conversation} />
      </View>
      <ConversationFooter conversation={conversation} />
    </Screen>
  );
}
