import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function PackOption({ label, detail, isSelected, onPress }) {
  const textLayout = useIsNarrowScreen()
    ? 'items-start'
    : 'flex-row flex-wrap items-center justify-between gap-x-3';
  const border = isSelected
    ? 'border-2 border-primary px-[15px]'
    : 'border border-card-border px-4';
  const mark = isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-[60px] flex-row items-center gap-3 rounded-card bg-surface py-1 ${border}`}
      onPress={onPress}
    >
      <View className={`h-6 w-6 items-center justify-center rounded-full border-[1.5px] ${mark}`}>
        {isSelected && <Icon as={Check} color="on-primary" size={14} strokeWidth={3} />}
      </View>
      <View className={`flex-1 ${textLayout}`}>
        <Text variant="title">{label}</Text>
        {detail && (
          <Text variant="small" color="text-muted">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
