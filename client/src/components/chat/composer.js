import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MESSAGE_TEXT_LIMIT } from '../../constants/limits';
import { useFormat } from '../../hooks/use-format';
import { useAccountContext } from '../../hooks/use-runtime';
import { normalizeMessageText, sendText } from '../../messaging/outgoing-messages';
import { isWithinLimit } from '../../utils/text';
import { Banner } from '../ui/banner';
import { IconButton } from '../ui/icon-button';
import { Input } from '../ui/input';

export function Composer({ conversation }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const context = useAccountContext();
  const [text, setText] = useState('');
  const body = normalizeMessageText(text);
  const isTooLong = !isWithinLimit(body, MESSAGE_TEXT_LIMIT);
  const canSend = body !== '' && !isTooLong;

  async function submitText() {
    impactAsync(ImpactFeedbackStyle.Light);
    setText('');
    try {
      await sendText(context, conversation.id, body);
    } catch (error) {
      // The message was not saved, so it returns to the field. The storage banner says why.
      setText((newerText) => [body, newerText].filter(Boolean).join('\n'));
      context.tasks.reportError(error);
    }
  }

  return (
    <View className="gap-2 bg-surface px-2.5 py-2">
      {isTooLong && (
        <Banner
          tone="error"
          message={t('conversation.tooLong', {
            maxLength: formatNumber(MESSAGE_TEXT_LIMIT.maxLength),
          })}
        />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 flex-row items-end rounded-[22px] bg-surface-variant">
          <Input
            multiline
            aria-label={t('conversation.message')}
            placeholder={t('conversation.message')}
            value={text}
            onChangeText={setText}
            className="max-h-[132px] min-h-11 flex-1 px-4 py-[11px] leading-[22px]"
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label={t('conversation.send')}
          disabled={!canSend}
          color={canSend ? 'on-primary' : 'text-muted'}
          className={canSend ? 'bg-primary' : 'bg-surface-variant'}
          onPress={submitText}
        />
      </View>
    </View>
  );
}
