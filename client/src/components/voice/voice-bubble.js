import { View } from 'react-native';

import { PlaybackTime, PlayButton, RateButton } from './playback-controls';
import { SeekableWaveform } from './waveform';
import { useAttachment } from '../../hooks/use-attachment';
import { useVoicePlayback } from '../../hooks/use-voice-notes';
import { Bubble, getBubbleAppearance, isOutgoing } from '../chat/bubble';
import { MessageMeta } from '../chat/message-meta';
import { STATUS_TONES } from '../chat/status-icon';
import { TransferButton } from '../media/transfer-button';
import { TransferNote } from '../media/transfer-note';
import { ErrorBanner } from '../ui/banner';
import { DataChip } from '../ui/data-chip';

export function VoiceBubble({ message }) {
  const { durationMs, waveform, sizeBytes } = message.details;
  const transfer = useAttachment(message);
  const playback = useVoicePlayback(
    transfer.uri ? { ...transfer.attachment, id: message.id } : null,
  );
  const { tone } = getBubbleAppearance(message);
  const hasTransferAction = !['loading', 'ready', 'expired'].includes(transfer.state);
  return (
    <Bubble message={message} widthClassName="w-[272px]" className="gap-1.5 px-2.5 py-2">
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
            className="-mb-2 -mt-4 pt-2"
          />
          <View className="min-h-6 flex-row flex-wrap items-center gap-x-1.5">
            <PlaybackTime playback={playback} durationMs={durationMs} tone={tone} />
            {playback.hasStarted ? (
              <RateButton playback={playback} />
            ) : (
              <DataChip kind={isOutgoing(message) ? 'upload' : 'download'} byteCount={sizeBytes} />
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
