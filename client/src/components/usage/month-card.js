import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UsageChart } from './usage-chart';
import { useFormat } from '../../hooks/use-format';
import { Card } from '../ui/card';
import { DataChip } from '../ui/data-chip';
import { Text } from '../ui/text';

/** The total, the daily average and the chart of `month`, the result of summarizeMonth. */
export function MonthCard({ month }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage' });
  const { formatBytes, formatMonth, formatNumber } = useFormat();
  const { firstDay, days } = month;
  const [amount, ...unitWords] = formatBytes(month.totalBytes).split(' ');
  return (
    <Card className="p-4">
      <Text variant="small" color="text-muted">
        {t(firstDay === days.length ? 'singleDay' : 'dayRange', {
          firstDay: formatNumber(firstDay),
          lastDay: formatNumber(days.length),
          month: formatMonth(month.start),
        })}
      </Text>
      <View className="mb-4 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="display">
          {amount}
          <Text variant="title" weight="600" color="text-muted">
            {` ${unitWords.join(' ')}`}
          </Text>
        </Text>
        <DataChip
          isLarge
          kind="total"
          byteCount={month.bytesPerDay}
          formatLabel={(size) => t('perDay', { size })}
        />
      </View>
      <UsageChart month={month} />
    </Card>
  );
}
