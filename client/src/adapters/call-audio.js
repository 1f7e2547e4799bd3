import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { STATE_TIMEOUT_MS } from '../calls/call-states';
import { SECOND_MS } from '../constants/time';

const RING_SECONDS = STATE_TIMEOUT_MS / SECOND_MS;
// The library plays a pattern once, so this one lasts as long as a call rings.
const VIBRATION_PATTERN = [0, ...Array(RING_SECONDS).fill(SECOND_MS)];
// iOS has no tone generator, and would play a ringtone to the caller. app.config.js bundles a tone.
const RINGBACK_SOURCE = Platform.select({ android: '_DTMF_', ios: '_BUNDLE_' });

const hasSession = (mode) => mode === 'ringback' || mode === 'call';

let currentMode = 'idle';

function changeMode(mode) {
  if (currentMode === 'ringtone') InCallManager.stopRingtone();
  if (currentMode === 'ringback') InCallManager.stopRingback();
  if (hasSession(currentMode) && !hasSession(mode)) InCallManager.stop();
  if (!hasSession(currentMode) && hasSession(mode)) InCallManager.start({ media: 'audio' });
  if (mode === 'ringback') InCallManager.startRingback(RINGBACK_SOURCE);
  if (mode === 'ringtone') {
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN, 'default', RING_SECONDS);
  }
  currentMode = mode;
}

function selectAudioRoute(isSpeakerOn) {
  // false would force the earpiece even while a headset is connected.
  InCallManager.setForceSpeakerphoneOn(isSpeakerOn || null);
  // On iOS the sensor turns the screen off on every route, also during a video call.
  if (Platform.OS !== 'ios') return;
  if (isSpeakerOn) InCallManager.stopProximitySensor();
  else InCallManager.startProximitySensor();
}

export const callAudio = {
  /** `mode` is 'idle', 'ringtone', 'ringback' or 'call'. */
  setState({ mode, isSpeakerOn }) {
    if (mode !== currentMode) changeMode(mode);
    if (hasSession(mode)) selectAudioRoute(isSpeakerOn);
  },
};
