import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Quote } from './quote';
import { STATUS_TONES } from './status-icon';
import { PICTURE_KINDS } from '../../hooks/use-shared-media';
import { SenderName } from '../groups/message-sender';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function isReplyOrForward(message) {
  return Boolean(message.quote || message.isForwarded);
}

function ForwardedLabel({ color }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 px-2 pt-1">
      <Icon as={Forward} color={color} size={13} />
      <Text variant="caption" color={color}>
        {t('conversation.forwarded')}
      </Text>
    </View>
  );
}

/** What precedes a bubble's content: the name of `sender`, the Forwarded label and the quote. */
export function BubbleHeader({ message, sender, tone }) {
  // A picture reaches the bubble's edges. Other content brings its own top padding.
  const spacing = PICTURE_KINDS.includes(message.kind) ? 'mb-1' : '-mb-1.5';
  return (
    <View className={`px-1 pt-1 ${spacing}`}>
      {sender && <SenderName sender={sender} className="px-2 pt-1" />}
      {message.isForwarded ? <ForwardedLabel color={STATUS_TONES[tone].color} /> : null}
      {message.quote && (
        <View className={sender ? 'py-1' : 'pb-1'}>
          <Quote message={message} tone={tone} />
        </View>
      )}
    </View>
  );
}
