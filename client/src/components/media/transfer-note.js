import { useTranslation } from 'react-i18next';

import { DAY_MS, HOUR_MS } from '../../constants/time';
import { useTransferSelector } from '../../hooks/use-attachment';
import { useAccountContext } from '../../hooks/use-runtime';
import { Text } from '../ui/text';

const EXPIRY_NOTICE_MS = 3 * DAY_MS;

function describeExpiry(t, remainingMs) {
  if (remainingMs > EXPIRY_NOTICE_MS) return null;
  if (remainingMs <= 0) return t('media.expiry.past');
  if (remainingMs < HOUR_MS) return t('media.expiry.soon');
  if (remainingMs < DAY_MS)
    return t('media.expiry.hours', { count: Math.floor(remainingMs / HOUR_MS) });
  return t('media.expiry.days', { count: Math.floor(remainingMs / DAY_MS) });
}

/** Returns what the user should know about the `transfer` of useAttachment, or null. */
export function useTransferNote({ state, attachment, errorCode }) {
  const { t } = useTranslation();
  const { clock } = useAccountContext();
  const isPaused = useTransferSelector((transfers) => transfers.isPaused);
  if (isPaused && ['uploading', 'downloading'].includes(state)) return t('media.pausedForCall');
  if (state === 'expired') return t('media.unavailable');
  if (state === 'failed') return t('media.downloadFailed');
  if (state === 'downloadable') return describeExpiry(t, attachment.expiresAt - clock.now());
  return errorCode === 'server_storage_full' ? t('media.serverFull') : null;
}

export function TransferNote({ transfer, color = 'text-muted' }) {
  const note = useTransferNote(transfer);
  if (!note) return null;
  return (
    <Text variant="caption" color={color}>
      {note}
    </Text>
  );
}
