import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MuteExpiry, MuteTile } from './mute';
import { SharedMediaCard } from './shared-media-card';
import { getConversationName } from '../../contacts/names';
import { formatPhoneNumber } from '../../utils/phone-number';
import { ConversationAvatar } from '../chat/conversation-avatar';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** The top of Contact info and Group info. `children` are the ActionTiles that precede Mute. */
export function ChatSummary({ conversation, children }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      <View className="mb-1.5 items-center">
        <ConversationAvatar conversation={conversation} size={88} />
        <Text role="heading" variant="title" className="mt-2.5 text-center">
          {getConversationName(conversation)}
        </Text>
        {conversation.phoneE164 ? (
          <Text selectable color="text-muted">
            {formatPhoneNumber(conversation.phoneE164)}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-1">
          <Icon as={Lock} color="text-muted" size={13} />
          <Text variant="small" color="text-muted">
            {t('conversation.encrypted')}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        {children}
        <MuteTile conversation={conversation} />
      </View>
      <MuteExpiry conversation={conversation} />
      <SharedMediaCard conversationId={conversation.id} />
    </View>
  );
}
