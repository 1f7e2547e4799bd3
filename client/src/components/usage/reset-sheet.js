import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { ErrorBanner } from '../ui/banner';
import { ConfirmSheet } from '../ui/sheet';

export function ResetSheet({ onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage.reset' });
  const { usage } = useAccountContext();
  const confirmReset = useAsyncAction(async () => {
    await usage.resetCounters();
    onClose();
  });
  return (
    <ConfirmSheet
      title={t('title')}
      description={t('description')}
      confirmLabel={t('confirm')}
      isLoading={confirmReset.isPending}
      onConfirm={confirmReset.run}
      onClose={onClose}
    >
      <ErrorBanner error={confirmReset.error} />
    </ConfirmSheet>
  );
}
