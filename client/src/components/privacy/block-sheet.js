import { useTranslation } from 'react-i18next';

import { blockContact } from '../../contacts/blocking';
import { getContactName } from '../../contacts/names';
import { useAccountContext } from '../../hooks/use-runtime';
import { ConfirmActionSheet } from '../ui/confirm-action-sheet';

/** Blocks `contact` after a confirmation. */
export function BlockSheet({ contact, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  return (
    <ConfirmActionSheet
      title={t('blocking.confirmTitle', { name: getContactName(contact) })}
      description={t('blocking.description')}
      confirmLabel={t('blocking.block')}
      action={() => blockContact(context, contact.userId)}
      onClose={onClose}
    />
  );
}
