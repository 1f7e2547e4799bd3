import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSendCost } from '../../hooks/use-send-cost';
import { DataChip } from '../ui/data-chip';

const MIN_SHOWN_BYTES = 10_000;

/** Shows what sending `text` to every member will cost, from 10 KB. */
export function SendCostChip({ conversation, text, className = '' }) {
  const { t } = useTranslation();
  const byteCount = useSendCost(conversation, text) ?? 0;
  if (byteCount < MIN_SHOWN_BYTES) return null;
  return (
    <View className={`flex-row justify-end ${className}`}>
      <DataChip
        isEstimate
        kind="upload"
        byteCount={byteCount}
        formatLabel={(size) => t('groups.sendCost', { size })}
      />
    </View>
  );
}
