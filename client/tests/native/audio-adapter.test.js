import { Platform } from 'react-native';

import { audio } from '../../src/adapters/audio';

jest.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => Uint8Array.of(1);
  },
}));

const { AudioModule, setIsAudioActiveAsync } = jest.requireMock('expo-audio');

/** Makes the native recorder accept only files with one of `extensions`. */
function mockRecorder(extensions) {
  AudioModule.AudioRecorder.mockImplementation(({ extension }) => ({
    uri: `file:///cache/recording${extension}`,
    isRecording: true,
    async prepareToRecordAsync() {
      if (!extensions.includes(extension)) throw new Error(`${extension} is not supported`);
    },
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  }));
  return AudioModule.AudioRecorder;
}

beforeEach(() => jest.clearAllMocks());

test('records mono Opus at 16 kbps', async () => {
  const recorderClass = mockRecorder(['.ogg', '.caf', '.m4a']);
  await audio.startRecording();
  const codecOptions = Platform.select({
    android: { extension: '.ogg', outputFormat: 'ogg', audioEncoder: 'opus' },
    ios: { extension: '.caf', outputFormat: 'opus' },
  });
  expect(recorderClass.mock.calls).toMatchObject([
    [{ ...codecOptions, bitRate: 16_000, sampleRate: 48_000, numberOfChannels: 1 }],
  ]);
});

test('falls back to AAC when the Opus recorder cannot be prepared', async () => {
  mockRecorder(['.m4a']);
  const capture = await audio.startRecording();
  expect(await capture.stop()).toMatchObject({ container: 'm4a' });
});

test('deactivates the audio session only outside a call', async () => {
  await audio.deactivateSession({ isCallInProgress: true });
  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  await audio.deactivateSession({ isCallInProgress: false });
  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
});
