import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getContactFirstName } from '../../contacts/names';
import { openMessageDetails } from '../message-details/open-message-details';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** `recipient` is a contact, or a group, whose members stay unnamed. */
export function describeFailure(t, failureReason, recipient) {
  const name = getContactFirstName(recipient) || t('groups.unknownMember');
  return t(`conversation.failure.${failureReason}`, { name });
}

function describeDelivery(t, message, conversation) {
  if (message.status === 'failed') return describeFailure(t, message.failureReason, conversation);
  if (conversation.type === 'group') return t('groups.waiting');
  return t('conversation.waiting', { name: getContactFirstName(conversation) });
}

/** Says why `message` failed, or whose phone it is waiting for. */
export function DeliveryNote({ message, conversation }) {
  const { t } = useTranslation();
  const isWaiting = message.status !== 'failed';
  return (
    <View className="mt-1.5 flex-row items-center justify-end gap-1 px-1">
      {isWaiting && <Icon as={Hourglass} color="text-muted" size={12} />}
      <Text variant="caption" color="text-muted" className="shrink">
        {describeDelivery(t, message, conversation)}
      </Text>
      {isWaiting && conversation.type === 'group' && (
        <Touchable
          className="min-h-11 min-w-11 justify-center"
          onPress={() => openMessageDetails(message)}
        >
          <Text variant="caption" weight="600" color="primary">
            {t('groups.seeWho')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
