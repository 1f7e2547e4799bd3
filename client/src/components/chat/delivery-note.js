import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getContactFirstName } from '../../contacts/names';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Says why `message` failed, or whose phone it is waiting for. */
export function DeliveryNote({ message, conversation }) {
  const { t } = useTranslation();
  const name = getContactFirstName(conversation);
  const hasFailed = message.status === 'failed';
  return (
    <View className="mt-1.5 flex-row items-center justify-end gap-1 px-1">
      {!hasFailed && <Icon as={Hourglass} color="text-muted" size={12} />}
      <Text variant="caption" color="text-muted" className="shrink">
        {t(hasFailed ? `conversation.failure.${message.failureReason}` : 'conversation.waiting', {
          name,
        })}
      </Text>
    </View>
  );
}
