import { Redirect, useLocalSearchParams } from 'expo-router';

import { ContactInfo } from '../../../../src/components/chat-info/contact-info';
import { Screen } from '../../../../src/components/ui/screen';
import { useConversation } from '../../../../src/hooks/use-conversation';

export default function ContactInfoScreen() {
  const { conversationId } = useLocalSearchParams();
  const conversation = useConversation(conversationId);
  if (conversation === undefined) return <Screen className="bg-background" />;
  if (conversation?.type !== 'direct') return <Redirect href="/" />;
  return <ContactInfo conversation={conversation} />;
}
