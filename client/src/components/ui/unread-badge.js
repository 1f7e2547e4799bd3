import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './text';
import { useFormat } from '../../hooks/use-format';

export function UnreadBadge({ count, isMuted }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const fill = isMuted ? 'bg-surface-variant' : 'bg-primary';
  return (
    <View
      role="img"
      aria-label={t('chats.unread', { count })}
      className={`min-h-[22px] min-w-[22px] items-center justify-center rounded-full px-1.5 ${fill}`}
    >
      <Text variant="caption" weight="700" color={isMuted ? 'text-muted' : 'on-primary'}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}
