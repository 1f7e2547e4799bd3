import { useTranslation } from 'react-i18next';

import { useAccountContext } from '../../hooks/use-runtime';
import { ConfirmActionSheet } from '../ui/confirm-action-sheet';

export function ResetSheet({ onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage.reset' });
  const { usage } = useAccountContext();
  return (
    <ConfirmActionSheet
      title={t('title')}
      description={t('description')}
      confirmLabel={t('confirm')}
      action={() => usage.resetCounters()}
      onClose={onClose}
    />
  );
}
