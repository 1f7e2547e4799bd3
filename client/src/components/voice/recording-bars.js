import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Waveform } from './waveform';
import { VOICE_NOTE_BYTES_PER_SECOND } from '../../constants/data-costs';
import { SECOND_MS } from '../../constants/time';
import { useFormat } from '../../hooks/use-format';
import { useAccountContext } from '../../hooks/use-runtime';
import { useRecorderState } from '../../hooks/use-voice-notes';
import { computeWaveform } from '../../media/voice/waveform';
import { SendButton } from '../chat/send-button';
import { DataChip } from '../ui/data-chip';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { TABULAR_DIGITS_STYLE, Text } from '../ui/text';

function RecordingMeter() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const seconds = useRecorderState((state) => Math.floor(state.durationMs / SECOND_MS));
  return (
    <View className="flex-row items-center gap-2">
      <View
        accessible
        role="img"
        aria-label={t('voice.recording')}
        className="h-2.5 w-2.5 rounded-full bg-error"
      />
      <Text role="timer" weight="600" style={TABULAR_DIGITS_STYLE}>
        {formatDuration(seconds)}
      </Text>
      <DataChip kind="upload" isEstimate byteCount={seconds * VOICE_NOTE_BYTES_PER_SECOND} />
    </View>
  );
}

/** Covers the composer's row while the record button is held, so that the keyboard stays open. */
export function HeldRecordingBar() {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-x-0 -bottom-2 -top-2 flex-row items-center justify-between gap-2 bg-surface pe-20 ps-2.5">
      <RecordingMeter />
      <View className="shrink flex-row items-center">
        <Icon as={ChevronLeft} color="text-muted" size={16} />
        <Text variant="caption" color="text-muted" numberOfLines={2} className="shrink">
          {t('voice.slideToCancel')}
        </Text>
      </View>
      <View className="absolute inset-x-0 bottom-full items-center pb-3">
        <View className="rounded-full bg-text px-3 py-1.5">
          <Text variant="caption" weight="600" color="surface">
            {t('voice.releaseToSend')}
          </Text>
        </View>
      </View>
      <View className="absolute bottom-full end-3 pb-8">
        <View className="w-11 items-center gap-1.5 rounded-full border border-border bg-surface py-4">
          <Icon as={Lock} color="text-muted" size={18} />
          <Icon as={ChevronUp} color="text-muted" size={18} />
        </View>
      </View>
    </View>
  );
}

function LiveWaveform() {
  const recentLevels = useRecorderState((state) => state.recentLevels);
  return <Waveform waveform={computeWaveform(recentLevels)} />;
}

/** The frame of a recording that is not sent yet: `children`, above Delete, `accessory` and Send. */
export function RecordingPanel({ accessory, onDelete, onSend, children }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3 pe-2">{children}</View>
      <View className="flex-row items-center justify-between">
        <IconButton icon={Trash} label={t('voice.delete')} color="text-muted" onPress={onDelete} />
        {accessory}
        <SendButton label={t('voice.send')} onPress={onSend} />
      </View>
    </View>
  );
}

export function LockedRecordingBar() {
  const { t } = useTranslation();
  const { voiceRecorder } = useAccountContext();

  function cancelRecording() {
    impactAsync(ImpactFeedbackStyle.Light);
    voiceRecorder.cancelRecording();
  }

  return (
    <RecordingPanel
      accessory={
        <IconButton
          icon={CircleStop}
          label={t('voice.stop')}
          color="error"
          size={30}
          onPress={() => voiceRecorder.saveRecordingAsDraft()}
        />
      }
      onDelete={cancelRecording}
      onSend={() => voiceRecorder.sendRecording()}
    >
      <View className="ps-4">
        <RecordingMeter />
      </View>
      <View className="flex-1">
        <LiveWaveform />
      </View>
    </RecordingPanel>
  );
}
