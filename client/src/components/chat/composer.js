import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import StickerIcon from 'lucide-react-native/icons/sticker';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { SendButton } from './send-button';
import { MESSAGE_TEXT_LIMIT } from '../../constants/limits';
import { useComposerText } from '../../hooks/use-composer-text';
import { useFormat } from '../../hooks/use-format';
import { useRecorderState, useVoiceDraft } from '../../hooks/use-voice-notes';
import { SendCostChip } from '../groups/send-cost-chip';
import { AttachButton } from '../media/attach-button';
import { StickerTray } from '../stickers/sticker-tray';
import { Banner } from '../ui/banner';
import { IconButton } from '../ui/icon-button';
import { Input } from '../ui/input';
import { RecordButton } from '../voice/record-button';
import { RecorderNotices } from '../voice/recorder-notices';
import { HeldRecordingBar, LockedRecordingBar } from '../voice/recording-bars';
import { VoiceDraftBar } from '../voice/voice-draft-bar';

function MessageField({ text, isTrayOpen, onChangeText, onOpenTray, onCloseTray }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  return (
    <View className="flex-1 flex-row items-end rounded-[22px] bg-surface-variant">
      <Input
        ref={inputRef}
        multiline
        aria-label={t('conversation.message')}
        placeholder={t('conversation.message')}
        value={text}
        onChangeText={onChangeText}
        onFocus={onCloseTray}
        className="max-h-[132px] min-h-11 flex-1 py-[11px] ps-4 leading-[22px]"
      />
      <IconButton
        icon={isTrayOpen ? KeyboardIcon : StickerIcon}
        label={t(isTrayOpen ? 'stickers.showKeyboard' : 'stickers.open')}
        color="text-muted"
        onPress={isTrayOpen ? () => inputRef.current.focus() : onOpenTray}
      />
    </View>
  );
}

function TooLongBanner() {
  const { t } = useTranslation();
  const maxLength = useFormat().formatNumber(MESSAGE_TEXT_LIMIT.maxLength);
  return <Banner tone="error" message={t('conversation.tooLong', { maxLength })} />;
}

export function Composer({ conversation }) {
  const { t } = useTranslation();
  const { text, setText, body, isTooLong, submitText } = useComposerText(conversation.id);
  const recorderStatus = useRecorderState((state) => state.status);
  const voiceDraft = useVoiceDraft(conversation.id);
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  const closeTray = useCallback(() => setIsTrayOpen(false), []);
  const hasText = body !== '';
  const isDraftShown = recorderStatus === 'idle' && Boolean(voiceDraft);
  const isFieldShown = recorderStatus !== 'locked' && !isDraftShown;

  function openTray() {
    Keyboard.dismiss();
    setIsTrayOpen(true);
  }

  return (
    <View className="bg-surface">
      <View className="gap-2 px-2.5 py-2">
        <RecorderNotices />
        {isTooLong && <TooLongBanner />}
        {hasText && <SendCostChip conversation={conversation} text={body} />}
        {recorderStatus === 'locked' && <LockedRecordingBar />}
        {isDraftShown && <VoiceDraftBar draft={voiceDraft} />}
        {isFieldShown && (
          <View className="flex-row items-end gap-2">
            <View className="-mx-1">
              <AttachButton conversation={conversation} />
            </View>
            <MessageField
              text={text}
              isTrayOpen={isTrayOpen}
              onChangeText={setText}
              onOpenTray={openTray}
              onCloseTray={closeTray}
            />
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
