import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeSticker } from './describe-sticker';
import { MessageMeta } from '../chat/message-meta';
import { Sticker } from '../ui/artwork';

export function StickerBubble({ message }) {
  const { t } = useTranslation();
  const { name } = message.details;
  return (
    <View className="items-end">
      <View accessible role="img" aria-label={describeSticker(t, name)}>
        <Sticker key={name} name={name} size={128} />
      </View>
      <View className="min-h-[22px] justify-center rounded-full bg-bubble-incoming px-2">
        <MessageMeta message={message} tone="surface" />
      </View>
    </View>
  );
}
