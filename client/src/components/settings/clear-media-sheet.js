import { useTranslation } from 'react-i18next';

import { getConversationName } from '../../contacts/names';
import { useAccountContext } from '../../hooks/use-runtime';
import { clearMedia } from '../../media/storage';
import { ConfirmActionSheet } from '../ui/confirm-action-sheet';

/** Erases the media of `conversation`, or of every conversation without one, after a confirmation. */
export function ClearMediaSheet({ conversation, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.storage' });
  const context = useAccountContext();
  return (
    <ConfirmActionSheet
      title={
        conversation
          ? t('confirmChatTitle', { name: getConversationName(conversation) })
          : t('confirmAllTitle')
      }
      description={t('confirmDescription')}
      confirmLabel={t('confirm')}
      action={() => clearMedia(context, conversation?.id)}
      onClose={onClose}
    />
  );
}
