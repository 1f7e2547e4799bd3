import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { playAudioUri } from './audio-player';
import { OPUS_ENCODING, startRecording } from './audio-recorder';

const KEEP_AWAKE_TAG = 'voice-note';

export const audio = {
  /** The container in which this phone plays Opus. */
  opusContainer: OPUS_ENCODING.container,

  async hasPermission() {
    return (await getRecordingPermissionsAsync()).granted;
  },

  async requestPermission() {
    return (await requestRecordingPermissionsAsync()).granted;
  },

  /** Takes the audio session, and keeps the screen on. It would reroute a call's audio. */
  async activateSession({ allowsRecording }) {
    const mode = { allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' };
    await setAudioModeAsync(mode);
    await setIsAudioActiveAsync(true);
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  },

  /** Lets other apps resume their audio, unless a call has taken the session over. */
  async deactivateSession({ isCallInProgress }) {
    await Promise.all([
      deactivateKeepAwake(KEEP_AWAKE_TAG),
      isCallInProgress ? null : setIsAudioActiveAsync(false),
    ]);
  },

  startRecording,

  /** Plays `bytes`, with the `options` and the result of playAudioUri. */
  startPlayback({ container, bytes }, options) {
    // iOS selects the demuxer by the file extension.
    const file = new File(Paths.cache, `voice-note.${container}`);
    file.create({ overwrite: true });
    file.write(bytes);
    const { setRate, stop } = playAudioUri(file.uri, options);
    return {
      setRate,
      stop() {
        stop();
        if (file.exists) file.delete();
      },
    };
  },
};
