import { useTranslation } from 'react-i18next';

import { getConversationName } from '../../contacts/names';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { clearMedia } from '../../media/storage';
import { ErrorBanner } from '../ui/banner';
import { ConfirmSheet } from '../ui/sheet';

/** Erases the media of `conversation`, or of every conversation without one, after a confirmation. */
export function ClearMediaSheet({ conversation, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.storage' });
  const context = useAccountContext();
  const confirmClear = useAsyncAction(async () => {
    await clearMedia(context, conversation?.id);
    onClose();
  });
  return (
    <ConfirmSheet
      title={
        conversation
          ? t('confirmChatTitle', { name: getConversationName(conversation) })
          : t('confirmAllTitle')
      }
      description={t('confirmDescription')}
      confirmLabel={t('confirm')}
      isLoading={confirmClear.isPending}
      onConfirm={confirmClear.run}
      onClose={onClose}
    >
      <ErrorBanner error={confirmClear.error} />
    </ConfirmSheet>
  );
}
