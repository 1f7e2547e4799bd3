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
import { MenuRow } from '../ui/card';
import { ConfirmSheet, Sheet } from '../ui/sheet';

const ADMIN_ACTIONS = {
  promote: { applyChange: promoteMember, variant: 'filled' },
  remove: { applyChange: removeMember, variant: 'destructive' },
};

function AdminActionSheet({ action, groupId, member, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { applyChange, variant } = ADMIN_ACTIONS[action];
  const submitChange = useAsyncAction(async () => {
    await applyChange(context, groupId, member.userId);
    onClose();
  });
  return (
    <ConfirmSheet
      title={t(`groups.${action}.title`, { name: getMemberName(t, member) })}
      description={t(`groups.${action}.description`)}
      confirmLabel={t(`groups.${action}.label`)}
      variant={variant}
      isLoading={submitChange.isPending}
      onConfirm={submitChange.run}
      onClose={onClose}
    >
      <ErrorBanner error={submitChange.error} />
    </ConfirmSheet>
  );
}

export function MemberSheet({ conversation, member, onClose }) {
  const { t } = useTranslation();
  const [action, setAction] = useState(null);
  const isAdmin = conversation.ownRole === 'admin';

  function openDirectChat() {
    onClose();
    router.push(`/chats/${member.userId}`);
  }

  if (action) {
    return (
      <AdminActionSheet
        action={action}
        groupId={conversation.id}
        member={member}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={getMemberName(t, member)} onClose={onClose}>
      <View className="-mx-4">
        <MenuRow
          icon={MessageCircle}
          label={t('groups.info.sendMessage')}
          onPress={openDirectChat}
        />
        {isAdmin && member.role !== 'admin' && (
          <MenuRow
            icon={ShieldPlus}
            label={t('groups.promote.label')}
            onPress={() => setAction('promote')}
          />
        )}
        {isAdmin && (
          <MenuRow
            isDestructive
            icon={UserRoundMinus}
            label={t('groups.remove.label')}
            onPress={() => setAction('remove')}
          />
        )}
      </View>
    </Sheet>
  );
}
