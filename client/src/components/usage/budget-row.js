import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/use-format';
import { useBudgetSummary } from '../../hooks/use-usage';
import { MenuRow } from '../ui/card';
import { Text } from '../ui/text';

const LEVEL_FILLS = {
  normal: 'bg-on-data-container',
  warning: 'bg-chart-messages',
  exhausted: 'bg-error',
};

function BudgetProgress({ budget: { level, limitBytes, usedBytes, period } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage.budget' });
  const { formatBytes, formatDate } = useFormat();
  const width = `${Math.min(100, (100 * usedBytes) / limitBytes)}%`;
  return (
    <View className="gap-1.5 pb-3 pe-4 ps-[60px]">
      <View className="h-2 flex-row overflow-hidden rounded-full bg-surface-variant">
        <View className={LEVEL_FILLS[level]} style={{ width }} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">
          {t('used', { used: formatBytes(usedBytes), limit: formatBytes(limitBytes) })}
        </Text>
        <Text variant="caption" color="text-muted">
          {t('renewal', { date: formatDate(period.end) })}
        </Text>
      </View>
    </View>
  );
}

export function BudgetRow({ onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage.budget' });
  const { formatBytes } = useFormat();
  const budget = useBudgetSummary();
  return (
    <>
      <MenuRow
        hasChevron
        icon={Gauge}
        label={t('title')}
        value={budget ? formatBytes(budget.limitBytes) : t('off')}
        onPress={onPress}
      />
      {budget && <BudgetProgress budget={budget} />}
    </>
  );
}
