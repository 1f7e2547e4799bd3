import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useConversation } from '../../hooks/use-conversation';
import { navigateBack } from '../ui/header';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { ThemeScope } from '../ui/theme';

/** A black screen in both themes, with `renderContent(conversation)` for the route's conversation. */
export function DarkScreen({ renderContent }) {
  const conversation = useConversation(useLocalSearchParams().conversationId);
  const isFocused = useIsFocused();
  if (conversation === null) return <Redirect href="/" />;
  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen className="bg-black">{conversation && renderContent(conversation)}</Screen>
    </ThemeScope>
  );
}

export function CloseButton() {
  const { t } = useTranslation();
  return <IconButton icon={X} label={t('common.close')} onPress={navigateBack} />;
}
