import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getConversationName } from '../../contacts/names';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { deleteChat } from '../../messaging/conversations/deletion';
import { UndeliveredWarning } from '../settings/undelivered-warning';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { MenuRow } from '../ui/card';
import { Presence } from '../ui/presence';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

/** The content of a Sheet that deletes `conversation` after a confirmation. */
export function DeleteChatForm({ conversation, onClose, onDeleted }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const isGroupMember = Boolean(conversation.ownRole);
  const deletion = useAsyncAction(async () => {
    await deleteChat(context, conversation.id);
    onClose();
    onDeleted?.();
  });
  return (
    <>
      <Text color="text-muted" className="mb-2">
        {t('deleteChat.description')}
      </Text>
      <UndeliveredWarning conversationId={conversation.id} />
      {isGroupMember && <Banner tone="info" icon={LogOut} message={t('deleteChat.leavesGroup')} />}
      <ErrorBanner error={deletion.error} />
      <Button
        variant="destructive"
        label={t(isGroupMember ? 'deleteChat.confirmLeave' : 'deleteChat.confirm')}
        isLoading={deletion.isPending}
        onPress={deletion.run}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

/** The row of an info screen, which returns to Chats after the deletion. */
export function DeleteChatRow({ conversation }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const name = getConversationName(conversation);
  const title = t('deleteChat.title', { name, context: conversation.type });
  return (
    <>
      <MenuRow
        isDestructive
        icon={Trash}
        label={t('deleteChat.label')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Presence>
        {isSheetOpen && (
          <Sheet title={title} onClose={closeSheet}>
            <DeleteChatForm
              conversation={conversation}
              onClose={closeSheet}
              onDeleted={() => router.dismissTo('/')}
            />
          </Sheet>
        )}
      </Presence>
    </>
  );
}
