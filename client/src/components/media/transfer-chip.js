import { useTranslation } from 'react-i18next';

import { isTransferActive } from './transfer-button';
import { useFormat } from '../../hooks/use-format';
import { isOutgoing } from '../chat/bubble';
import { DataChip } from '../ui/data-chip';

/** The size of a message's attachment, with the completed part during its transfer. */
export function TransferChip({ message, transfer }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const { sizeBytes } = message.details;
  const formatProgress = (total) =>
    t('media.progress', { completed: formatBytes(transfer.progress * sizeBytes), total });
  return (
    <DataChip
      kind={isOutgoing(message) ? 'upload' : 'download'}
      byteCount={sizeBytes}
      formatLabel={isTransferActive(transfer) ? formatProgress : undefined}
    />
  );
}
