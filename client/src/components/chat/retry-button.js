import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function RetryButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-1.5 self-center px-3"
      onPress={onPress}
    >
      <Icon as={RotateCw} color="error" size={16} />
      <Text variant="small" weight="600" color="error">
        {t('common.retry')}
      </Text>
    </Touchable>
  );
}
