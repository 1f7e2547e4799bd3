import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

/** Selects one of a few `options`, each `{ value, label }`. `label` names the group. */
export function SegmentedControl({ label, options, value, onChange, className = '' }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-2xl bg-surface-variant ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const fill = isSelected ? 'bg-primary' : 'bg-surface-variant';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 flex-1 p-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View className={`grow justify-center rounded-[13px] p-1 ${fill}`}>
              <Text
                variant="small"
                weight="600"
                color={isSelected ? 'on-primary' : 'text-muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
