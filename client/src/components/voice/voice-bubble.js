import { View } from 'react-native';

import { PlaybackTime, PlayButton, RateButton } from './playback-controls';
import { SeekableWaveform } from './waveform';
import { useAttachment } from '../../hooks/use-attachment';
import { useVoicePlayback } from '../../hooks/use-voice-notes';
import { Bubble, getBubbleAppearance } from '../chat/bubble';
import { MessageMeta } from '../chat/message-meta';
import { STATUS_TONES } from '../chat/status-icon';
import { TransferButton } from '../media/transfer-button';
import { TransferChip } from '../media/transfer-chip';
import { TransferNote } from '../media/transfer-note';
import { ErrorBanner } from '../ui/banner';

export function VoiceBubble({ message }) {
  const { durationMs, waveform } = message.details;
  const transfer = useAttachment(message);
  const playback = useVoicePlayback(
    transfer.uri ? { ...transfer.attachment, id: message.id } : null,
  );
  const { tone } = getBubbleAppearance(message);
  const hasTransferAction = !['loading', 'ready', 'expired'].includes(transfer.state);
  return (
    <Bubble message={message} className="w-64 gap-1.5 px-2.5 py-2">
      <View className="flex-row items-center gap-3">
        {hasTransferAction ? (
          <TransferButton transfer={transfer} />
        ) : (
          <PlayButton playback={playback} tone={tone} />
        )}
        <View className="flex-1">
          <SeekableWaveform
            waveform={waveform}
            durationMs={durationMs}
            playback={playback}
            tone={tone}
            className="-my-2"
          />
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <PlaybackTime playback={playback} durationMs={durationMs} tone={tone} />
            {playback.hasStarted ? (
              <RateButton playback={playback} />
            ) : (
              <TransferChip message={message} transfer={transfer} />
            )}
            <View className="grow items-end">
              <MessageMeta message={message} tone={tone} />
            </View>
          </View>
        </View>
      </View>
      <TransferNote transfer={transfer} color={STATUS_TONES[tone].color} />
      <ErrorBanner error={playback.error} />
    </Bubble>
  );
}
