import { router } from 'expo-router';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/use-format';
import { useSetting } from '../../hooks/use-setting';
import { DATA_USAGE_PATH, useMonthSummary } from '../../hooks/use-usage';
import { MenuRow } from '../ui/card';
import { DataChip } from '../ui/data-chip';
import { Touchable } from '../ui/touchable';

const openDataUsage = () => router.navigate(DATA_USAGE_PATH);

/** This month's total for a Header. */
export function UsageHeaderChip() {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const [dataSaver] = useSetting('dataSaver');
  const { totalBytes } = useMonthSummary();
  return (
    <Touchable
      aria-label={t('usage.openLabel', { size: formatBytes(totalBytes) })}
      className="min-h-11 justify-center px-2.5"
      onPress={openDataUsage}
    >
      <DataChip isLarge kind={dataSaver ? 'saver' : 'total'} byteCount={totalBytes} />
    </Touchable>
  );
}

export function UsageRow() {
  const { t } = useTranslation();
  const { totalBytes } = useMonthSummary();
  return (
    <MenuRow hasChevron icon={ChartNoAxesColumn} label={t('usage.title')} onPress={openDataUsage}>
      <DataChip kind="total" byteCount={totalBytes} />
    </MenuRow>
  );
}
