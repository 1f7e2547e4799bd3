import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/icon-button';

export function GroupInfoButton({ groupId }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Info}
      label={t('groups.info.title')}
      onPress={() => router.navigate(`/chats/${groupId}/group-info`)}
    />
  );
}
