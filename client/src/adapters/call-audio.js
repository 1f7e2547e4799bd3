import InCallManager from 'react-native-incall-manager';

import { STATE_TIMEOUT_MS } from '../calls/call-states';
import { SECOND_MS } from '../constants/time';

const RING_SECONDS = STATE_TIMEOUT_MS / SECOND_MS;
// The library plays a pattern once, so this one lasts as long as a call rings.
const VIBRATION_PATTERN = [0, ...Array(RING_SECONDS).fill(SECOND_MS)];

const hasSession = (mode) => mode === 'ringback' || mode === 'call';

let currentMode = 'idle';

function changeMode(mode) {
  if (currentMode === 'ringtone') InCallManager.stopRingtone();
  if (currentMode === 'ringback') InCallManager.stopRingback();
  if (hasSession(currentMode) && !hasSession(mode)) InCallManager.stop();
  if (!hasSession(currentMode) && hasSession(mode)) InCallManager.start({ media: 'audio' });
  if (mode === 'ringback') InCallManager.startRingback('_DTMF_');
  if (mode === 'ringtone') {
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN, 'default', RING_SECONDS);
  }
  currentMode = mode;
}

export const callAudio = {
  /** `mode` is 'idle', 'ringtone', 'ringback' or 'call'. */
  setState({ mode, isSpeakerOn }) {
    if (mode !== currentMode) changeMode(mode);
    // false would force the earpiece even while a headset is connected.
    if (hasSession(mode)) InCallManager.setForceSpeakerphoneOn(isSpeakerOn || null);
  },
};
