import { Redirect, useLocalSearchParams } from 'expo-router';
import { ScrollView } from 'react-native';

import { DeleteChatRow } from '../../../../src/components/chat-info/delete-chat';
import {
  FormerMemberNotice,
  isFormerMember,
} from '../../../../src/components/groups/former-member-notice';
import { GroupInfo } from '../../../../src/components/groups/group-info';
import { GroupSummary } from '../../../../src/components/groups/group-summary';
import { Card } from '../../../../src/components/ui/card';
import { Header } from '../../../../src/components/ui/header';
import { Screen } from '../../../../src/components/ui/screen';
import { useConversation } from '../../../../src/hooks/use-conversation';

export default function GroupInfoScreen() {
  const { conversationId } = useLocalSearchParams();
  const conversation = useConversation(conversationId);
  if (conversation === undefined) return <Screen className="bg-background" />;
  if (conversation?.type !== 'group') return <Redirect href="/" />;
  return (
    <Screen className="bg-background">
      <Header />
      {isFormerMember(conversation) ? (
        <ScrollView contentContainerClassName="gap-3 px-4">
          <GroupSummary conversation={conversation} />
          <FormerMemberNotice />
          <Card>
            <DeleteChatRow conversation={conversation} />
          </Card>
        </ScrollView>
      ) : (
        <GroupInfo conversation={conversation} />
      )}
    </Screen>
  );
}
