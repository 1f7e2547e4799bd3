import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../../../../src/components/app/query-fallback';
import { MessageDetails } from '../../../../../src/components/message-details/message-details';
import { Header } from '../../../../../src/components/ui/header';
import { ListNote } from '../../../../../src/components/ui/list-labels';
import { Screen } from '../../../../../src/components/ui/screen';
import { useConversation } from '../../../../../src/hooks/use-conversation';
import { useMessageDetails } from '../../../../../src/hooks/use-message-details';

export default function MessageDetailsScreen() {
  const { t } = useTranslation();
  const { conversationId, messageId } = useLocalSearchParams();
  const conversation = useConversation(conversationId);
  const { data: details, error, retry } = useMessageDetails(messageId);
  return (
    <Screen>
      <Header title={t('messageDetails.title')} />
      {details === undefined && <QueryFallback error={error} onRetry={retry} />}
      {details === null && <ListNote text={t('messageDetails.missing')} />}
      {details && conversation && <MessageDetails conversation={conversation} {...details} />}
    </Screen>
  );
}
