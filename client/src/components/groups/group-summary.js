import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from './action-tile';
import { RenameSheet } from './rename-sheet';
import { ChatSummary } from '../chat-info/chat-summary';
import { Presence } from '../ui/presence';

/** The top of Group info, with an admin's actions. */
export function GroupSummary({ conversation }) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <ChatSummary conversation={conversation}>
      {conversation.ownRole === 'admin' && (
        <>
          <ActionTile
            icon={UserRoundPlus}
            label={t('groups.info.add')}
            aria-label={t('groups.addMembers')}
            onPress={() => router.navigate(`/chats/${conversation.id}/add-members`)}
          />
          <ActionTile
            icon={Pencil}
            label={t('groups.info.rename')}
            onPress={() => setIsRenaming(true)}
          />
        </>
      )}
      <Presence>
        {isRenaming && (
          <RenameSheet conversation={conversation} onClose={() => setIsRenaming(false)} />
        )}
      </Presence>
    </ChatSummary>
  );
}
