import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Feather from 'lucide-react-native/icons/feather';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/use-format';
import { useSetting } from '../../hooks/use-setting';
import { useMonthSummary } from '../../hooks/use-usage';
import { Icon } from '../ui/icon';
import { getSwitchProps, SwitchIndicator } from '../ui/switch';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const CONTENT_COLOR = 'on-data-container';
const MAX_BAR_HEIGHT = 28;

function Sparkline({ days }) {
  const peakBytes = Math.max(1, ...days.map(({ totalBytes }) => totalBytes));
  return (
    <View className="flex-1 flex-row items-end justify-end gap-0.5 overflow-hidden pb-1.5">
      {days.map(({ totalBytes }, index) => (
        <View
          key={index}
          className="min-h-[3px] w-[3px] rounded-full bg-on-data-container"
          style={{
            height: (MAX_BAR_HEIGHT * totalBytes) / peakBytes,
            opacity: index === days.length - 1 ? 1 : 0.45,
          }}
        />
      ))}
    </View>
  );
}

/** This month's total and the Data saver switch. */
export function DrawerDataCard({ onOpenUsage }) {
  const { t } = useTranslation();
  const { formatBytes, formatMonth } = useFormat();
  const [dataSaver, setDataSaver] = useSetting('dataSaver');
  const { start, totalBytes, days } = useMonthSummary();
  return (
    <View className="mb-3 rounded-card rounded-bl-tail bg-data-container">
      <Touchable className="gap-2 p-4" onPress={onOpenUsage}>
        <View className="flex-row items-center justify-between">
          <Text variant="small" weight="600" color={CONTENT_COLOR} className="shrink">
            {t('usage.usedInMonth', { month: formatMonth(start) })}
          </Text>
          <Icon as={ChevronRight} color={CONTENT_COLOR} size={18} />
        </View>
        <View className="flex-row gap-4">
          <Text variant="headline" color={CONTENT_COLOR}>
            {formatBytes(totalBytes)}
          </Text>
          <Sparkline days={days} />
        </View>
      </Touchable>
      <View className="h-px bg-on-data-container opacity-20" />
      <Touchable
        className="flex-row items-center gap-3 px-4 py-3"
        {...getSwitchProps(dataSaver, setDataSaver)}
      >
        <Icon as={Feather} color={CONTENT_COLOR} />
        <View className="flex-1 items-start">
          <Text weight="600" color={CONTENT_COLOR}>
            {t('settings.dataSaver')}
          </Text>
          <Text variant="caption" color={CONTENT_COLOR}>
            {t('settings.dataSaverDescription')}
          </Text>
        </View>
        <SwitchIndicator isOn={dataSaver} />
      </Touchable>
    </View>
  );
}
