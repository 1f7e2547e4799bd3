import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransferActive } from './transfer-button';
import { SECOND_MS } from '../../constants/time';
import { useFormat } from '../../hooks/use-format';
import { isOutgoing } from '../chat/bubble';
import { DataChip } from '../ui/data-chip';

/** Samples `progress` once a second, so that the figure stays readable on a fast link. */
function ProgressChip({ kind, byteCount, progress }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const [sampledProgress, setSampledProgress] = useState(progress);
  const sampleProgress = useEffectEvent(() => setSampledProgress(progress));
  useEffect(() => {
    const timer = setInterval(() => sampleProgress(), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  const completed = formatBytes(sampledProgress * byteCount);
  const formatLabel = (total) => t('media.progress', { completed, total });
  return <DataChip kind={kind} byteCount={byteCount} formatLabel={formatLabel} />;
}

/** The size of a message's attachment, with the completed part during its transfer. */
export function TransferChip({ message, transfer }) {
  const chipProps = {
    kind: isOutgoing(message) ? 'upload' : 'download',
    byteCount: message.details.sizeBytes,
  };
  if (!isTransferActive(transfer)) return <DataChip {...chipProps} />;
  return <ProgressChip key={message.id} {...chipProps} progress={transfer.progress} />;
}
