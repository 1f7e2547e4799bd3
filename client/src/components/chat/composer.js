import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import StickerIcon from 'lucide-react-native/icons/sticker';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { isOutgoing } from './bubble';
import { MessageField, TargetBar, TooLongBanner } from './composer-parts';
import { getAuthorName } from './quote';
import { SendButton } from './send-button';
import { useComposerText } from '../../hooks/use-composer-text';
import { useReplyDraft } from '../../hooks/use-reply-draft';
import { useRecorderState, useVoiceDraft } from '../../hooks/use-voice-notes';
import { SendCostChip } from '../groups/send-cost-chip';
import { AttachButton } from '../media/attach-button';
import { StickerTray } from '../stickers/sticker-tray';
import { IconButton } from '../ui/icon-button';
import { RecordButton } from '../voice/record-button';
import { RecorderNotices } from '../voice/recorder-notices';
import { HeldRecordingBar, LockedRecordingBar } from '../voice/recording-bars';
import { VoiceDraftBar } from '../voice/voice-draft-bar';

function ReplyBar({ target, onCancel }) {
  const { t } = useTranslation();
  const title = isOutgoing(target)
    ? t('quote.replyingToYourself')
    : t('quote.replyingTo', { name: getAuthorName(t, target) });
  return (
    <TargetBar title={title} message={target} cancelLabel={t('quote.cancel')} onCancel={onCancel} />
  );
}

export function Composer({ conversation }) {
  const { t } = useTranslation();
  const { text, setText, body, isTooLong, submitText } = useComposerText(conversation.id);
  const recorderStatus = useRecorderState((state) => state.status);
  const voiceDraft = useVoiceDraft(conversation.id);
  const { replyTarget, cancelReply } = useReplyDraft(conversation.id);
  const inputRef = useRef(null);
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  const closeTray = useCallback(() => setIsTrayOpen(false), []);
  const hasText = body !== '';
  const isDraftShown = recorderStatus === 'idle' && Boolean(voiceDraft);
  const isFieldShown = recorderStatus !== 'locked' && !isDraftShown;

  const replyTargetId = replyTarget?.id;
  useEffect(() => {
    if (replyTargetId) inputRef.current?.focus();
  }, [replyTargetId]);

  function openTray() {
    Keyboard.dismiss();
    setIsTrayOpen(true);
  }

  return (
    <View className="bg-surface">
      <View className="gap-2 px-2.5 py-2">
        <RecorderNotices />
        <TooLongBanner isVisible={isTooLong} />
        {hasText && <SendCostChip conversation={conversation} text={body} />}
        {replyTarget && <ReplyBar target={replyTarget} onCancel={cancelReply} />}
        {recorderStatus === 'locked' && <LockedRecordingBar />}
        {isDraftShown && <VoiceDraftBar draft={voiceDraft} />}
        {isFieldShown && (
          <View className="flex-row items-end gap-2">
            <View className="-mx-1">
              <AttachButton conversation={conversation} />
            </View>
            <MessageField ref={inputRef} value={text} onChangeText={setText} onFocus={closeTray}>
              <IconButton
                icon={isTrayOpen ? KeyboardIcon : StickerIcon}
                label={t(isTrayOpen ? 'stickers.showKeyboard' : 'stickers.open')}
                color="text-muted"
                onPress={isTrayOpen ? () => inputRef.current.focus() : openTray}
              />
            </MessageField>
            {recorderStatus === 'held' && <HeldRecordingBar />}
            {hasText && recorderStatus === 'idle' ? (
              <SendButton
                label={t('conversation.send')}
                disabled={isTooLong}
                onPress={submitText}
              />
            ) : (
              <RecordButton conversationId={conversation.id} />
            )}
          </View>
        )}
      </View>
      {isFieldShown && isTrayOpen && (
        <StickerTray conversation={conversation} onClose={closeTray} />
      )}
    </View>
  );
}
