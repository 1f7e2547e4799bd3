import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MessageDetails } from '../../../../../src/components/message-details/message-details';
import { ErrorBanner } from '../../../../../src/components/ui/banner';
import { Header } from '../../../../../src/components/ui/header';
import { ListNote } from '../../../../../src/components/ui/list-labels';
import { Screen } from '../../../../../src/components/ui/screen';
import { useConversation } from '../../../../../src/hooks/use-conversation';
import { useMessageDetails } from '../../../../../src/hooks/use-message-details';

export default function MessageDetailsScreen() {
  const { t } = useTranslation();
  const { conversationId, messageId } = useLocalSearchParams();
  const conversation = useConversation(conversationId);
  const { data: details, error } = useMessageDetails(messageId);
  return (
    <Screen>
      <Header title={t('messageDetails.title')} />
      <ErrorBanner error={error} className="m-4" />
      {details === null && <ListNote text={t('messageDetails.missing')} />}
      {details && conversation && <MessageDetails conversation={conversation} {...details} />}
    </Screen>
  );
}
