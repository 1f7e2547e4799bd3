import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageField, TargetBar, TooLongBanner } from './composer-parts';
import { SendButton } from './send-button';
import { MESSAGE_TEXT_LIMIT } from '../../constants/limits';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { editMessage } from '../../messaging/actions/edits';
import { normalizeMessageText } from '../../messaging/outgoing-messages';
import { isWithinLimit } from '../../utils/text';
import { SendCostChip } from '../groups/send-cost-chip';
import { ErrorBanner } from '../ui/banner';
import { DiscardGuard } from '../ui/discard-guard';

/** Replaces the Composer during an edit of `message`, so the conversation's draft is untouched. */
export function MessageEditor({ message, conversation, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'editMessage' });
  const context = useAccountContext();
  const [text, setText] = useState(message.body);
  const body = normalizeMessageText(text);
  const isTooLong = !isWithinLimit(body, MESSAGE_TEXT_LIMIT);
  const submission = useAsyncAction(async () => {
    await editMessage(context, message.id, body);
    onClose();
  });
  return (
    <View className="gap-2 bg-surface px-2.5 py-2">
      {body !== message.body && <DiscardGuard keyPrefix="editMessage.discard" />}
      <ErrorBanner error={submission.error} />
      <TooLongBanner isVisible={isTooLong} />
      <SendCostChip conversation={conversation} text={body} />
      <TargetBar
        title={t('title')}
        message={message}
        cancelLabel={t('cancel')}
        onCancel={onClose}
      />
      <View className="flex-row items-end gap-2">
        <MessageField autoFocus value={text} onChangeText={setText} />
        <SendButton
          icon={Check}
          label={t('save')}
          disabled={body === '' || isTooLong}
          onPress={submission.run}
        />
      </View>
    </View>
  );
}
