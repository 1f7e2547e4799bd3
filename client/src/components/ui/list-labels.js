import { View } from 'react-native';

import { Text } from './text';
import { useFormat } from '../../hooks/use-format';

export function SectionLabel({ label, detail }) {
  const { formatNumber } = useFormat();
  return (
    <View className="flex-row justify-between gap-4 px-4 pb-2 pt-3">
      <Text role="heading" variant="small" weight="600" color="text-muted" className="shrink">
        {label}
      </Text>
      <Text variant="small" color="text-muted">
        {typeof detail === 'number' ? formatNumber(detail) : detail}
      </Text>
    </View>
  );
}

/** Says why a list has no rows. */
export function ListNote({ text }) {
  return (
    <Text color="text-muted" className="px-6 py-8 text-center">
      {text}
    </Text>
  );
}
