import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

const TONES = {
  neutral: { fill: 'bg-surface-variant', color: 'text-muted' },
  primary: { fill: 'bg-primary-container', color: 'on-primary-container' },
  error: { fill: 'bg-error-container', color: 'error' },
  surface: { fill: 'bg-surface', color: 'text-muted' },
};

export function Tag({ label, icon, tone = 'neutral' }) {
  const { fill, color } = TONES[tone];
  return (
    <View className={`min-h-6 flex-row items-center gap-1 rounded-full px-2.5 ${fill}`}>
      {icon && <Icon as={icon} color={color} size={13} />}
      <Text variant="caption" weight="600" color={color}>
        {label}
      </Text>
    </View>
  );
}
