import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_TONES, StatusIcon } from './status-icon';
import { useFormat } from '../../hooks/use-format';
import { Text } from '../ui/text';

/** A message's time and, if it is outgoing, its status. `tone` is a key of STATUS_TONES. */
export function MessageMeta({ message, tone }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  return (
    <View className="flex-row items-center gap-1">
      {message.isEdited ? (
        <Text variant="caption" color={STATUS_TONES[tone].color}>
          {t('conversation.edited')}
        </Text>
      ) : null}
      {message.status === 'failed' ? (
        <Text aria-hidden variant="caption" weight="600" color="error">
          {t('conversation.status.failed')}
        </Text>
      ) : (
        <Text variant="caption" color={STATUS_TONES[tone].color}>
          {formatTime(message.sentAt)}
        </Text>
      )}
      {message.status && <StatusIcon itemId={message.id} status={message.status} tone={tone} />}
    </View>
  );
}
