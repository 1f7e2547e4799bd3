import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConversationAvatar } from './conversation-avatar';
import { getConversationName } from '../../contacts/names';
import { CallButtons } from '../call/call-buttons';
import { GroupInfoButton } from '../groups/group-info-button';
import { BackButton } from '../ui/header';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const INFO_ROUTES = { direct: 'contact-info', group: 'group-info' };

export function ConversationHeader({ conversation }) {
  const { t } = useTranslation();
  const name = getConversationName(conversation);
  const infoPath = `/chats/${conversation.id}/${INFO_ROUTES[conversation.type]}`;
  return (
    <View className="min-h-14 flex-row items-center bg-surface px-1.5">
      <BackButton />
      <Touchable
        aria-label={t('chatInfo.open', { name })}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 pe-2"
        onPress={() => router.navigate(infoPath)}
      >
        <ConversationAvatar conversation={conversation} size={40} />
        <View className="flex-1 items-start py-1">
          <Text role="heading" weight="600" numberOfLines={1}>
            {name}
          </Text>
          <View className="max-w-full flex-row items-center gap-1">
            <Icon as={Lock} color="text-muted" size={11} />
            <Text variant="caption" color="text-muted" numberOfLines={2} className="shrink">
              {conversation.ownRole
                ? t('groups.memberCount', { count: conversation.memberCount })
                : t('conversation.encrypted')}
            </Text>
          </View>
        </View>
      </Touchable>
      {conversation.type === 'direct' && <CallButtons peerId={conversation.id} />}
      {conversation.type === 'group' && <GroupInfoButton groupId={conversation.id} />}
    </View>
  );
}
