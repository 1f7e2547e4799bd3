import { createAudioPlayer } from 'expo-audio';

import { SECOND_MS } from '../constants/time';

// By default iOS deactivates the audio session after a pause, which would silence a call.
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };
const END_TOLERANCE_SECONDS = 0.1;

/**
 * Plays `uri` from `positionMs`, and returns `{ setRate, stop }`. `onStatus` receives
 * `{ state, positionMs }`, where `state` is 'playing', 'interrupted', 'ended' or 'failed'.
 */
export function playAudioUri(uri, { positionMs, rate, onStatus }) {
  const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
  const setRate = (newRate) => player.setPlaybackRate(newRate, 'high');
  let phase = 'loading';

  async function seekAndPlay() {
    phase = 'starting';
    await player.seekTo(positionMs / SECOND_MS, 0, 0);
    if (phase === 'starting') player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    const reportState = (state) => onStatus({ state, positionMs: status.currentTime * SECOND_MS });
    if (status.error) {
      reportState('failed');
    } else if (status.didJustFinish) {
      reportState('ended');
    } else if (status.playing) {
      phase = 'playing';
      reportState('playing');
    } else if (phase === 'loading' && status.isLoaded) {
      seekAndPlay().catch(() => phase === 'starting' && reportState('failed'));
    } else if (phase === 'playing' && !status.isBuffering) {
      // iOS can report the pause at the end of the file before `didJustFinish`.
      const isAtEnd = status.duration - status.currentTime < END_TOLERANCE_SECONDS;
      reportState(isAtEnd ? 'ended' : 'interrupted');
    }
  });
  setRate(rate);

  function stop() {
    phase = 'stopped';
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  return { setRate, stop };
}
