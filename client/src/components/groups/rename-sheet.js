import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/use-async-action';
import { useGroupTitleInput } from '../../hooks/use-group-title-input';
import { useAccountContext } from '../../hooks/use-runtime';
import { renameGroup } from '../../messaging/groups/actions';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { NameField } from '../ui/name-field';
import { Sheet } from '../ui/sheet';

export function RenameSheet({ conversation, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const input = useGroupTitleInput(conversation.title);
  const saveTitle = useAsyncAction(async () => {
    if (!input.validateTitle()) return;
    if (input.title !== conversation.title)
      await renameGroup(context, conversation.id, input.title);
    onClose();
  });
  return (
    <Sheet title={t('groups.info.renameTitle')} onClose={onClose}>
      <NameField autoFocus {...input.fieldProps} onSubmitEditing={saveTitle.run} />
      <ErrorBanner error={saveTitle.error} />
      <Button
        label={t('groups.info.save')}
        isLoading={saveTitle.isPending}
        onPress={saveTitle.run}
      />
    </Sheet>
  );
}
