import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { getContactName } from '../../contacts/names';
import { useFormat } from '../../hooks/use-format';
import { useContact } from '../../hooks/use-stored-contacts';
import { isOutgoing } from '../chat/bubble';
import { Avatar } from '../ui/avatar';
import { BackButton } from '../ui/header';
import { Text } from '../ui/text';

export function ViewerHeader({ message, position, total }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const { senderId, sentAt } = message;
  const contact = useContact(senderId);
  const ownProfile = useSelector((state) => state.profile);
  const sender = isOutgoing(message) ? ownProfile : contact;
  const senderName = sender ? getContactName(sender) : '';
  return (
    <View className="min-h-14 flex-row items-center gap-2 pe-4 ps-1.5">
      <BackButton />
      <Avatar id={senderId} name={senderName} avatarRef={sender?.avatarRef} size={40} />
      <View className="flex-1 items-start">
        <Text role="heading" weight="600" numberOfLines={1}>
          {isOutgoing(message) ? t('media.viewer.you') : senderName}
        </Text>
        <Text variant="caption" color="text-muted">
          {t('media.viewer.sentAt', { day: formatDay(sentAt), time: formatTime(sentAt) })}
        </Text>
      </View>
      <Text variant="small" color="text-muted">
        {t('media.position', { position, total })}
      </Text>
    </View>
  );
}
