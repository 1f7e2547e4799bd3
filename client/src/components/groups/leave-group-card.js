import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountContext } from '../../hooks/use-runtime';
import { leaveGroup } from '../../messaging/groups/actions';
import { listAdminIds } from '../../messaging/groups/group-state';
import { DeleteChatRow } from '../chat-info/delete-chat';
import { MenuRow, RowCard } from '../ui/card';
import { ConfirmActionSheet } from '../ui/confirm-action-sheet';
import { navigateBack } from '../ui/header';
import { Presence } from '../ui/presence';

export function LeaveGroupCard({ conversation, members }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'groups.leave' });
  const context = useAccountContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLastAdmin = conversation.ownRole === 'admin' && listAdminIds({ members }).length === 1;
  return (
    <>
      <RowCard className="m-4">
        <MenuRow
          isDestructive
          icon={LogOut}
          label={t('label')}
          onPress={() => setIsConfirming(true)}
        />
        <DeleteChatRow conversation={conversation} />
      </RowCard>
      <Presence>
        {isConfirming && (
          <ConfirmActionSheet
            title={t('title', { title: conversation.title })}
            description={t(
              isLastAdmin && members.length > 1 ? 'lastAdminDescription' : 'description',
            )}
            confirmLabel={t('confirm')}
            action={() => leaveGroup(context, conversation.id).then(() => navigateBack())}
            onClose={() => setIsConfirming(false)}
          />
        )}
      </Presence>
    </>
  );
}
