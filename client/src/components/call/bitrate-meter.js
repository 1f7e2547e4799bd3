import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBitrateText } from './call-texts';
import { METER_SAMPLE_COUNT } from '../../calls/call';
import { MIN_VIDEO_BITRATE } from '../../calls/video-gate';
import { DataChip } from '../ui/data-chip';
import { TABULAR_DIGITS_STYLE, Text } from '../ui/text';

// The top of the scale during a voice call.
const MIN_SCALE_BITRATE = 32_000;
const MIN_BAR_HEIGHT = 3;

function getBarFill(sample, isNewest) {
  if (!sample) return 'bg-surface-variant';
  if (sample.isPoor) return 'bg-on-warning-container';
  return isNewest ? 'bg-on-data-container' : 'bg-call-meter';
}

/** The last `barCount` samples, newest last. */
export function BitrateBars({ samples, barCount, barWidth, height }) {
  const scale = Math.max(MIN_SCALE_BITRATE, ...samples.map((sample) => sample.bitsPerSecond));
  return (
    <View aria-hidden className="flex-row items-end justify-between gap-px" style={{ height }}>
      {Array.from({ length: barCount }, (_, index) => {
        const sample = samples.at(index - barCount);
        const barHeight = Math.max(MIN_BAR_HEIGHT, (height * (sample?.bitsPerSecond ?? 0)) / scale);
        return (
          <View
            key={index}
            className={`rounded-full ${getBarFill(sample, index === barCount - 1)}`}
            style={{ width: barWidth, height: barHeight }}
          />
        );
      })}
    </View>
  );
}

function getQuality({ isLinkPoor, video }) {
  if (video?.isPaused) return 'audioOnly';
  return isLinkPoor ? 'poor' : 'good';
}

/** The link's quality, its two-way bitrate on the wire, and the data used so far. */
export function BitrateMeter({ snapshot }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'call.meter' });
  const { meterSamples, bytesUsed, state } = snapshot;
  const bitrate = useBitrateText(meterSamples.at(-1)?.bitsPerSecond);
  const minVideoBitrate = useBitrateText(MIN_VIDEO_BITRATE);
  const quality = state === 'reconnecting' ? 'poor' : getQuality(snapshot);
  return (
    <View className="gap-3 rounded-sheet bg-surface px-5 py-4">
      <View className="flex-row justify-between gap-3">
        <View className="shrink gap-1">
          <Text
            variant="caption"
            color={quality === 'poor' ? 'on-warning-container' : 'text-muted'}
          >
            {t(quality)}
          </Text>
          <View className="flex-row items-baseline gap-1">
            <Text variant="headline" style={TABULAR_DIGITS_STYLE}>
              {bitrate.value}
            </Text>
            <Text variant="small" color="text-muted">
              {bitrate.unit}
            </Text>
          </View>
        </View>
        <View className="items-end gap-1.5">
          <Text variant="caption" color="text-muted">
            {t('dataUsed')}
          </Text>
          <DataChip isLarge kind="total" byteCount={bytesUsed} />
        </View>
      </View>
      {quality === 'audioOnly' && (
        <Text variant="caption" color="text-muted" className="-mb-2 self-end">
          {t('videoNeeds', minVideoBitrate)}
        </Text>
      )}
      <BitrateBars samples={meterSamples} barCount={METER_SAMPLE_COUNT} barWidth={6} height={32} />
    </View>
  );
}
