import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BodyText } from '../chat/body-text';
import { Bubble, getBubbleAppearance, isOutgoing } from '../chat/bubble';
import { MessageMeta } from '../chat/message-meta';
import { STATUS_TONES } from '../chat/status-icon';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** A photo or video that expired before its download, or that the user has cleared. */
export function UnavailableBubble({ message, isContinuation }) {
  const { t } = useTranslation();
  const { textColor, tone } = getBubbleAppearance(message);
  return (
    <Bubble
      message={message}
      isContinuation={isContinuation}
      widthClassName="w-64"
      className="gap-2 p-2.5"
    >
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-surface-variant">
          <Icon as={ImageOff} color="text-muted" />
        </View>
        <View className="flex-1 gap-1">
          <Text variant="small" weight="600" color={textColor}>
            {t('media.unavailable')}
          </Text>
          <View className="flex-row items-end gap-2">
            <Text variant="caption" color={STATUS_TONES[tone].color} className="flex-1">
              {t(isOutgoing(message) ? 'media.cleared' : 'media.askAgain')}
            </Text>
            <MessageMeta message={message} tone={tone} />
          </View>
        </View>
      </View>
      {message.body ? <BodyText text={message.body} color={textColor} /> : null}
    </Bubble>
  );
}
