import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from './action-tile';
import { RenameSheet } from './rename-sheet';
import { ConversationAvatar } from '../chat/conversation-avatar';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** The top of Group info: the avatar, the title and the user's actions. */
export function GroupSummary({ conversation }) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <View className="gap-4">
      <View className="items-center">
        <ConversationAvatar conversation={conversation} size={88} />
        <Text role="heading" variant="title" className="mt-2.5 text-center">
          {conversation.title}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon as={Lock} color="text-muted" size={13} />
          <Text variant="small" color="text-muted">
            {t('conversation.encrypted')}
          </Text>
        </View>
      </View>
      {conversation.ownRole === 'admin' && (
        <View className="flex-row gap-2">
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
        </View>
      )}
      {isRenaming && (
        <RenameSheet conversation={conversation} onClose={() => setIsRenaming(false)} />
      )}
    </View>
  );
}
