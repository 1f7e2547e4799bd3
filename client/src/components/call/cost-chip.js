import { useTranslation } from 'react-i18next';

import { DataChip } from '../ui/data-chip';

/** The estimated data that a minute of a call uses. */
export function CostChip({ bytesPerMinute, textKey = 'call.perMinute' }) {
  const { t } = useTranslation();
  return (
    <DataChip
      isLarge
      isEstimate
      kind="total"
      byteCount={bytesPerMinute}
      formatLabel={(size) => t(textKey, { size })}
    />
  );
}
