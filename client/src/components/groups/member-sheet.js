import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMemberName } from './member-name';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { promoteMember, removeMember } from '../../messaging/groups/actions';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { MenuRow } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

const ADMIN_ACTIONS = {
  promote: { applyChange: promoteMember, variant: 'filled' },
  remove: { applyChange: removeMember, variant: 'destructive' },
};

function ActionConfirmation({ action, groupId, userId, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { applyChange, variant } = ADMIN_ACTIONS[action];
  const submitChange = useAsyncAction(async () => {
    await applyChange(context, groupId, userId);
    onClose();
  });
  return (
    <>
      <Text color="text-muted" className="mb-2">
        {t(`groups.${action}.description`)}
      </Text>
      <ErrorBanner error={submitChange.error} />
      <Button
        variant={variant}
        label={t(`groups.${action}.label`)}
        isLoading={submitChange.isPending}
        onPress={submitChange.run}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

function MemberMenu({ member, isOwnUserAdmin, onSelectAction, onClose }) {
  const { t } = useTranslation();

  function openDirectChat() {
    onClose();
    router.push(`/chats/${member.userId}`);
  }

  return (
    <View className="-mx-4">
      <MenuRow icon={MessageCircle} label={t('groups.info.sendMessage')} onPress={openDirectChat} />
      {isOwnUserAdmin && member.role !== 'admin' && (
        <MenuRow
          icon={ShieldPlus}
          label={t('groups.promote.label')}
          onPress={() => onSelectAction('promote')}
        />
      )}
      {isOwnUserAdmin && (
        <MenuRow
          isDestructive
          icon={UserRoundMinus}
          label={t('groups.remove.label')}
          onPress={() => onSelectAction('remove')}
        />
      )}
    </View>
  );
}

// The confirmation replaces the menu inside one Sheet: iOS cannot present a modal during a dismissal.
export function MemberSheet({ conversation, member, onClose }) {
  const { t } = useTranslation();
  const [action, setAction] = useState(null);
  const name = getMemberName(t, member);
  return (
    <Sheet title={action ? t(`groups.${action}.title`, { name }) : name} onClose={onClose}>
      {action ? (
        <ActionConfirmation
          action={action}
          groupId={conversation.id}
          userId={member.userId}
          onClose={onClose}
        />
      ) : (
        <MemberMenu
          member={member}
          isOwnUserAdmin={conversation.ownRole === 'admin'}
          onSelectAction={setAction}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
