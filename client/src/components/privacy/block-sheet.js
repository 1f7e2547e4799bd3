import { useTranslation } from 'react-i18next';

import { blockContact } from '../../contacts/blocking';
import { getContactName } from '../../contacts/names';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { ErrorBanner } from '../ui/banner';
import { ConfirmSheet } from '../ui/sheet';

/** Blocks `contact` after a confirmation. */
export function BlockSheet({ contact, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const confirmBlock = useAsyncAction(async () => {
    await blockContact(context, contact.userId);
    onClose();
  });
  return (
    <ConfirmSheet
      title={t('blocking.confirmTitle', { name: getContactName(contact) })}
      description={t('blocking.description')}
      confirmLabel={t('blocking.block')}
      isLoading={confirmBlock.isPending}
      onConfirm={confirmBlock.run}
      onClose={onClose}
    >
      <ErrorBanner error={confirmBlock.error} />
    </ConfirmSheet>
  );
}
