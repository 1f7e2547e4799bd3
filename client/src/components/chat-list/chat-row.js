import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock-4';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { getConversationName } from '../../contacts/names';
import { useFormat } from '../../hooks/use-format';
import { ConversationAvatar } from '../chat/conversation-avatar';
import { describeMessage } from '../chat/describe-message';
import { StatusIcon } from '../chat/status-icon';
import { getSenderPrefix } from '../groups/sender-prefix';
import { Tag } from '../ui/tag';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

function PendingTag({ count }) {
  const { t } = useTranslation();
  const isConnected = useSelector((state) => state.status.connection === 'connected');
  return (
    <Tag icon={Clock} label={isConnected ? t('chats.sending') : t('chats.queued', { count })} />
  );
}

function UnreadBadge({ count }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View
      role="img"
      aria-label={t('chats.unread', { count })}
      className="min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-primary px-1.5"
    >
      <Text variant="caption" weight="700" color="on-primary">
        {formatNumber(count)}
      </Text>
    </View>
  );
}

export function ChatRow({ conversation }) {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useFormat();
  const { id, lastMessage, unreadCount, pendingCount } = conversation;
  return (
    <Touchable
      className="min-h-[72px] flex-row items-center gap-3 px-4 py-2"
      onPress={() => router.navigate(`/chats/${id}`)}
    >
      <ConversationAvatar conversation={conversation} size={52} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1">
          <View className="flex-1 flex-row items-center gap-1">
            <Text weight="600" numberOfLines={1} className="shrink">
              {getConversationName(conversation)}
            </Text>
          </View>
          {lastMessage.status && pendingCount === 0 && <StatusIcon status={lastMessage.status} />}
          <Text variant="caption" color={unreadCount > 0 ? 'primary' : 'text-muted'}>
            {formatTimeOrDay(lastMessage.sentAt)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="preview" color="text-muted" numberOfLines={1} className="flex-1">
            {getSenderPrefix(t, conversation)}
            {describeMessage(t, lastMessage, conversation).replace(/\s+/g, ' ')}
          </Text>
          {pendingCount > 0 && <PendingTag count={pendingCount} />}
          {unreadCount > 0 && <UnreadBadge count={unreadCount} />}
        </View>
      </View>
    </Touchable>
  );
}
