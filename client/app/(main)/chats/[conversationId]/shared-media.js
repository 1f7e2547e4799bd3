import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SharedMedia } from '../../../../src/components/chat-info/shared-media';
import { Header } from '../../../../src/components/ui/header';
import { Screen } from '../../../../src/components/ui/screen';

export default function SharedMediaScreen() {
  const { t } = useTranslation();
  const { conversationId } = useLocalSearchParams();
  return (
    <Screen>
      <Header title={t('sharedMedia.title')} />
      <SharedMedia conversationId={conversationId} />
    </Screen>
  );
}
