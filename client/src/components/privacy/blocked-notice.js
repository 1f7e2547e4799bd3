import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnblockButton } from './unblock-button';
import { getContactFirstName } from '../../contacts/names';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Replaces the composer while `contact` is blocked. */
export function BlockedNotice({ contact }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 bg-surface px-4 py-2">
      <Icon as={Ban} color="text-muted" size={18} />
      <Text variant="small" color="text-muted" className="flex-1">
        {t('blocking.notice', { name: getContactFirstName(contact) })}
      </Text>
      <UnblockButton contact={contact} />
    </View>
  );
}
