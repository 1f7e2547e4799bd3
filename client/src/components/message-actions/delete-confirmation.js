import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { deleteMessageForEveryone, deleteMessageLocally } from '../../messaging/actions/deletions';
import { SendCostChip } from '../groups/send-cost-chip';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

/** `action` is 'deleteForMe' or 'deleteForEveryone'. */
export function DeleteConfirmation({ action, message, conversation, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const isForEveryone = action === 'deleteForEveryone';
  const deleteMessage = isForEveryone ? deleteMessageForEveryone : deleteMessageLocally;
  const { run, isPending, error } = useAsyncAction(async () => {
    await deleteMessage(context, message.id);
    onClose();
  });
  return (
    <>
      <Text color="text-muted" className="mb-2">
        {t(`deleteMessage.${action}.description`)}
      </Text>
      {isForEveryone && <SendCostChip conversation={conversation} />}
      <ErrorBanner error={error} />
      <Button
        variant="destructive"
        label={t('deleteMessage.confirm')}
        isLoading={isPending}
        onPress={run}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
