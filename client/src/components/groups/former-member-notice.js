import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/text';

export function isFormerMember(conversation) {
  return conversation.type === 'group' && conversation.ownRole === null;
}

/** Takes the composer's place after the user has left a group or was removed from it. */
export function FormerMemberNotice() {
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] justify-center px-6 py-2">
      <Text variant="small" color="text-muted" className="text-center">
        {t('groups.formerMember')}
      </Text>
    </View>
  );
}
