import { AudioModule, AudioQuality, IOSOutputFormat } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

const COMMON_OPTIONS = {
  numberOfChannels: 1,
  bitRate: 16_000,
  audioQuality: AudioQuality.HIGH,
  isMeteringEnabled: true,
};

// Android's 'ogg' and 'opus' come from patches/expo-audio+57.0.5.patch, and need Android 10.
export const OPUS_ENCODING = Platform.select({
  android: { container: 'ogg', sampleRate: 48_000, outputFormat: 'ogg', audioEncoder: 'opus' },
  ios: { container: 'caf', sampleRate: 48_000, outputFormat: 'opus' },
});

const AAC_ENCODING = Platform.select({
  android: { container: 'm4a', sampleRate: 16_000, outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { container: 'm4a', sampleRate: 16_000, outputFormat: IOSOutputFormat.MPEG4AAC },
});

function disposeRecorder(recorder) {
  const file = recorder.uri ? new File(recorder.uri) : null;
  recorder.release();
  if (file?.exists) file.delete();
}

async function startRecorder({ container, ...encoding }) {
  // eslint-disable-next-line import/namespace -- AudioModule is an object, not a namespace.
  const { AudioRecorder } = AudioModule;
  const recorder = new AudioRecorder({
    ...COMMON_OPTIONS,
    ...encoding,
    extension: `.${container}`,
  });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    // iOS does not throw when the encoder refuses to start.
    if (!recorder.isRecording) throw new Error(`The ${container} recorder did not start`);
  } catch (error) {
    disposeRecorder(recorder);
    throw error;
  }

  return {
    getStatus() {
      const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, levelDb: metering };
    },

    async stop() {
      try {
        await recorder.stop();
        return { container, bytes: await new File(recorder.uri).bytes() };
      } finally {
        disposeRecorder(recorder);
      }
    },
  };
}

/** Records Opus, or AAC where the phone cannot. `stop` returns `{ container, bytes }`. */
export function startRecording() {
  return startRecorder(OPUS_ENCODING).catch(() => startRecorder(AAC_ENCODING));
}
