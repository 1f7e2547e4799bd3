import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock-4';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ChatPreview } from './chat-preview';
import { RowLayout } from './row-layout';
import { useFormat } from '../../hooks/use-format';
import { useIsMuted } from '../../hooks/use-is-muted';
import { StatusIcon } from '../chat/status-icon';
import { Icon } from '../ui/icon';
import { Tag } from '../ui/tag';
import { Text } from '../ui/text';
import { UnreadBadge } from '../ui/unread-badge';

function StateIcon({ icon, label, size }) {
  return (
    <View role="img" aria-label={label}>
      <Icon as={icon} color="text-muted" size={size} />
    </View>
  );
}

function PendingTag({ count }) {
  const { t } = useTranslation();
  const isConnected = useSelector((state) => state.status.connection === 'connected');
  return (
    <Tag icon={Clock} label={isConnected ? t('chats.sending') : t('chats.queued', { count })} />
  );
}

export function ChatRow({ conversation, onOpenMenu }) {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useFormat();
  const isMuted = useIsMuted(conversation);
  const { id, lastMessage, unreadCount, pendingCount, pinnedAt } = conversation;

  function openMenu() {
    impactAsync(ImpactFeedbackStyle.Medium);
    onOpenMenu(id);
  }

  return (
    <RowLayout
      conversation={conversation}
      nameAccessory={isMuted && <StateIcon icon={BellOff} label={t('chats.muted')} size={15} />}
      meta={
        lastMessage && (
          <>
            {lastMessage.status && pendingCount === 0 && (
              <StatusIcon itemId={id} status={lastMessage.status} />
            )}
            <Text variant="caption" color={unreadCount > 0 && !isMuted ? 'primary' : 'text-muted'}>
              {formatTimeOrDay(lastMessage.sentAt)}
            </Text>
          </>
        )
      }
      onPress={() => router.navigate(`/chats/${id}`)}
      onLongPress={openMenu}
      accessibilityActions={[{ name: 'longpress', label: t('chats.options') }]}
      onAccessibilityAction={openMenu}
    >
      <ChatPreview conversation={conversation} />
      {pinnedAt !== null && <StateIcon icon={Pin} label={t('chats.pinned')} size={16} />}
      {pendingCount > 0 && <PendingTag count={pendingCount} />}
      {unreadCount > 0 && <UnreadBadge count={unreadCount} isMuted={isMuted} />}
    </RowLayout>
  );
}
