import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SECOND_MS } from '../../constants/time';
import { useFormat } from '../../hooks/use-format';
import { listBarHeights } from '../../media/voice/waveform';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 24;
// Shorter than the distance that starts a swipe to reply, so a drag on the waveform seeks.
const DRAG_ACTIVATION_DISTANCE = 5;
const SEEK_STEP_FRACTION = 0.1;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const BAR_FILLS = {
  surface: { played: 'bg-primary', unplayed: 'bg-outline' },
  outgoing: { played: 'bg-on-bubble-outgoing', unplayed: 'bg-on-bubble-outgoing opacity-50' },
};

const clampFraction = (value) => Math.min(1, Math.max(0, value));

/** Draws `waveform`, highlighted up to `progress`, a fraction. */
export function Waveform({ waveform, progress = 1, tone = 'surface' }) {
  const { played, unplayed } = BAR_FILLS[tone];
  return (
    <View pointerEvents="none" className="h-11 flex-row items-center justify-between gap-px">
      {listBarHeights(waveform).map((height, index, heights) => (
        <View
          key={index}
          className={`w-[3px] shrink rounded-full ${index < progress * heights.length ? played : unplayed}`}
          style={{ height: MIN_BAR_HEIGHT + height * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}

/** A Waveform that seeks `playback`, a result of useVoicePlayback, on a tap or a drag. */
export function SeekableWaveform({ waveform, durationMs, playback, tone, className }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState(null);
  const { positionMs, isDisabled } = playback;
  const progress = clampFraction(positionMs / durationMs);

  function getFraction({ x }) {
    const fraction = clampFraction(x / width);
    return I18nManager.isRTL ? 1 - fraction : fraction;
  }

  function seekToTouch(event, isSuccessful) {
    if (isSuccessful) playback.seekTo(getFraction(event) * durationMs);
  }

  const tap = Gesture.Tap().enabled(!isDisabled).runOnJS(true).onEnd(seekToTouch);
  const drag = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate((event) => setDragFraction(getFraction(event)))
    .onEnd(seekToTouch)
    .onFinalize(() => setDragFraction(null));

  function seekByStep({ nativeEvent: { actionName } }) {
    const step = actionName === 'increment' ? SEEK_STEP_FRACTION : -SEEK_STEP_FRACTION;
    if (!isDisabled) playback.seekTo(clampFraction(progress + step) * durationMs);
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label={t('voice.position')}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        aria-valuetext={t('voice.positionValue', {
          position: formatDuration(positionMs / SECOND_MS),
          duration: formatDuration(Math.max(1, durationMs / SECOND_MS)),
        })}
        accessibilityActions={SEEK_ACTIONS}
        className={className}
        onAccessibilityAction={seekByStep}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Waveform waveform={waveform} progress={dragFraction ?? progress} tone={tone} />
      </View>
    </GestureDetector>
  );
}
