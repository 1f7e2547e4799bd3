import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Feather from 'lucide-react-native/icons/feather';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useFormat } from '../../hooks/use-format';

const ICONS = { download: ArrowDown, upload: ArrowUp, total: ArrowDownUp, saver: Feather };

/** The one form in which the app shows a data cost. Use DataChip where the size is known. */
export function DataLabel({ kind, label, isLarge = false }) {
  const shape = isLarge ? 'min-h-[30px] rounded-[15px] px-2.5' : 'min-h-[22px] rounded-[11px] px-2';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-bl-[3px] bg-data-container ${shape}`}
    >
      <Icon as={ICONS[kind]} color="on-data-container" size={isLarge ? 15 : 12} strokeWidth={2.5} />
      <Text
        variant={isLarge ? 'small' : 'caption'}
        weight="600"
        color="on-data-container"
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

/** `formatLabel` can put the size in a phrase. */
export function DataChip({ byteCount, isEstimate = false, formatLabel, ...props }) {
  const { formatBytes } = useFormat();
  const size = `${isEstimate ? '≈' : ''}${formatBytes(byteCount)}`;
  return <DataLabel label={formatLabel ? formatLabel(size) : size} {...props} />;
}
