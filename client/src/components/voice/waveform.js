import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';

import { SECOND_MS } from '../../constants/time';
import { useFormat } from '../../hooks/use-format';
import { listBarHeights } from '../../media/voice/waveform';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 24;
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
  const [drag, setDrag] = useState(null);
  const { positionMs, isDisabled } = playback;
  const progress = clampFraction(positionMs / durationMs);

  function getFraction({ originX, pageX }) {
    const fraction = clampFraction((pageX - originX) / width);
    return I18nManager.isRTL ? 1 - fraction : fraction;
  }

  function startDrag({ nativeEvent: { pageX, locationX } }) {
    setDrag({ originX: pageX - locationX, pageX });
  }

  function finishDrag() {
    if (drag) playback.seekTo(getFraction(drag) * durationMs);
    setDrag(null);
  }

  function seekByStep({ nativeEvent: { actionName } }) {
    const step = actionName === 'increment' ? SEEK_STEP_FRACTION : -SEEK_STEP_FRACTION;
    if (!isDisabled) playback.seekTo(clampFraction(progress + step) * durationMs);
  }

  return (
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
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={startDrag}
      onResponderMove={({ nativeEvent: { pageX } }) =>
        setDrag((current) => current && { ...current, pageX })
      }
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDrag(null)}
    >
      <Waveform waveform={waveform} progress={drag ? getFraction(drag) : progress} tone={tone} />
    </View>
  );
}
