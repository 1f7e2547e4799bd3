// Each control takes `playback`, a result of useVoicePlayback.
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../constants/time';
import { useFormat } from '../../hooks/use-format';
import { STATUS_TONES } from '../chat/status-icon';
import { Icon } from '../ui/icon';
import { Tag } from '../ui/tag';
import { TABULAR_DIGITS_STYLE, Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const BUTTON_TONES = {
  surface: { fill: 'bg-primary', color: 'on-primary' },
  outgoing: { fill: 'bg-on-bubble-outgoing', color: 'bubble-outgoing' },
  disabled: { fill: 'bg-surface-variant', color: 'text-muted' },
};

export function PlayButton({ playback, tone = 'surface' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPlaying, isDisabled, togglePlayback } = playback;
  const { fill, color } = BUTTON_TONES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable
      aria-label={t(isPlaying ? 'voice.pause' : 'voice.play')}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${fill}`}
      onPress={togglePlayback}
    >
      <Icon as={isPlaying ? Pause : Play} color={color} fill={colors[color]} size={18} />
    </Touchable>
  );
}

/** The position once playback has started, and the duration before that. */
export function PlaybackTime({ playback, durationMs, tone = 'surface' }) {
  const { formatDuration } = useFormat();
  const timeMs = playback.hasStarted ? playback.positionMs : Math.max(SECOND_MS, durationMs);
  return (
    <Text variant="caption" color={STATUS_TONES[tone].color} style={TABULAR_DIGITS_STYLE}>
      {formatDuration(timeMs / SECOND_MS)}
    </Text>
  );
}

export function RateButton({ playback }) {
  const { t } = useTranslation();
  const rate = useFormat().formatNumber(playback.rate);
  return (
    <Touchable
      aria-label={t('voice.rateLabel', { rate })}
      className="-mb-4 -mt-1 min-h-11 min-w-11 items-start pt-1"
      onPress={playback.cycleRate}
    >
      <Tag tone="primary" label={t('voice.rate', { rate })} />
    </Touchable>
  );
}
