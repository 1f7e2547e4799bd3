import { useTranslation } from 'react-i18next';

import { PlaybackTime, PlayButton } from './playback-controls';
import { RecordingPanel } from './recording-bars';
import { SeekableWaveform } from './waveform';
import { MINUTE_MS } from '../../constants/time';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { useVoicePlayback } from '../../hooks/use-voice-notes';
import { MAX_VOICE_NOTE_MS } from '../../media/voice/message-kind';
import { Banner, ErrorBanner } from '../ui/banner';
import { DataChip } from '../ui/data-chip';

/** A stopped or interrupted recording, which the user can play, delete or send. */
export function VoiceDraftBar({ draft }) {
  const { t } = useTranslation();
  const { voiceRecorder } = useAccountContext();
  const playback = useVoicePlayback(draft);
  const sending = useAsyncAction(() => voiceRecorder.sendDraft(draft));
  const deletion = useAsyncAction(() => voiceRecorder.deleteDraft(draft));
  const { bytes, durationMs, waveform } = draft;
  return (
    <>
      <ErrorBanner error={sending.error ?? deletion.error ?? playback.error} />
      {durationMs === MAX_VOICE_NOTE_MS && (
        <Banner
          tone="info"
          message={t('voice.limitReached', { minutes: MAX_VOICE_NOTE_MS / MINUTE_MS })}
        />
      )}
      <RecordingPanel
        accessory={<DataChip kind="upload" byteCount={bytes.length} />}
        onDelete={deletion.run}
        onSend={sending.run}
      >
        <PlayButton playback={playback} />
        <SeekableWaveform
          waveform={waveform}
          durationMs={durationMs}
          playback={playback}
          className="flex-1"
        />
        <PlaybackTime playback={playback} durationMs={durationMs} />
      </RecordingPanel>
    </>
  );
}
