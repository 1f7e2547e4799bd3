import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ForwardPicker } from '../../../../src/components/message-actions/forward-picker';
import { Header } from '../../../../src/components/ui/header';
import { ListNote } from '../../../../src/components/ui/list-labels';
import { Screen } from '../../../../src/components/ui/screen';
import { useMessage } from '../../../../src/hooks/use-conversation';

/** Opens the one chat of `conversationIds`, or the Chats screen if there are several. */
function showForwardedCopies(conversationIds) {
  router.dismissTo('/');
  if (conversationIds.length === 1) router.push(`/chats/${conversationIds[0]}`);
}

export default function ForwardScreen() {
  const { t } = useTranslation();
  const { messageId } = useLocalSearchParams();
  const message = useMessage(messageId);
  return (
    <Screen>
      <Header title={t('forward.title')} />
      {message === null && <ListNote text={t('conversation.deleted')} />}
      {message && <ForwardPicker message={message} onForwarded={showForwardedCopies} />}
    </Screen>
  );
}
