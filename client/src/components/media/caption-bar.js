import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/icon';
import { Input } from '../ui/input';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function CaptionBar({ caption, canSend, isSending, onChangeCaption, onSend }) {
  const { t } = useTranslation();
  const color = canSend ? 'on-primary' : 'text-muted';
  return (
    <View className="flex-row items-end gap-2">
      <Input
        aria-label={t('media.preview.caption')}
        placeholder={t('media.preview.caption')}
        value={caption}
        readOnly={isSending}
        onChangeText={onChangeCaption}
        className="min-h-11 min-w-0 flex-1 rounded-[22px] bg-surface-variant px-4"
      />
      <Touchable
        aria-label={t('conversation.send')}
        disabled={!canSend || isSending}
        className={`min-h-11 flex-row items-center gap-1.5 rounded-full px-4 ${canSend ? 'bg-primary' : 'bg-surface-variant'}`}
        onPress={() => onSend()}
      >
        <Text weight="600" color={color}>
          {t('conversation.send')}
        </Text>
        {isSending ? <Spinner color={color} /> : <Icon as={ArrowUp} color={color} size={20} />}
      </Touchable>
    </View>
  );
}
