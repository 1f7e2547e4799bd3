import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../ui/icon-button';
import { UnreadBadge } from '../ui/unread-badge';

export function ScrollToLatestButton({ unseenCount, onPress }) {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-3 end-2.5">
      <IconButton
        icon={ChevronDown}
        label={t('conversation.scrollToLatest')}
        className="border border-outline bg-surface"
        onPress={onPress}
      />
      {unseenCount > 0 && (
        <View pointerEvents="none" className="absolute -inset-x-2 -top-3.5 items-center">
          <UnreadBadge count={unseenCount} />
        </View>
      )}
    </View>
  );
}
