import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_FILLS } from './category-fills';
import { useFormat } from '../../hooks/use-format';
import { Text } from '../ui/text';

const PLOT_HEIGHT = 132;
const STEP_COUNT = 3;
const MIN_STEP_BYTES = 1000;
const STACK_ORDER = ['messages', 'calls', 'media'];
const LABELLED_DAYS = [8, 15, 22];
// The share of the axis that "Today" can cover.
const TODAY_LABEL_RATIO = 0.25;

/** Returns the smallest round gridline distance with which `peakBytes` fits the plot. */
function getStepBytes(peakBytes) {
  const minStepBytes = Math.max(MIN_STEP_BYTES, peakBytes / STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStepBytes));
  return [1, 2, 5, 10].map((factor) => factor * magnitude).find((step) => step >= minStepBytes);
}

function DayBar({ categories, maxBytes }) {
  return (
    <View className="flex-1 items-center">
      <View className="w-2/3 max-w-5 overflow-hidden rounded-t-[3px]">
        {STACK_ORDER.map((category) => {
          const { bytesIn, bytesOut } = categories[category];
          const height = Math.ceil((PLOT_HEIGHT * (bytesIn + bytesOut)) / maxBytes);
          return <View key={category} className={CATEGORY_FILLS[category]} style={{ height }} />;
        })}
      </View>
    </View>
  );
}

function DayAxis({ start, dayCount }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const labelledDays = LABELLED_DAYS.filter((day) => day / dayCount <= 1 - TODAY_LABEL_RATIO);
  return (
    <View className={`mt-2 flex-row ${dayCount > 1 ? 'justify-between' : 'justify-center'}`}>
      {dayCount > 1 && (
        <Text variant="caption" color="text-muted">
          {formatDate(start)}
        </Text>
      )}
      {labelledDays.map((day) => (
        <View
          key={day}
          className="absolute -ms-5 w-10 items-center"
          style={{ start: `${(100 * (day - 0.5)) / dayCount}%` }}
        >
          <Text variant="caption" color="text-muted">
            {formatNumber(day)}
          </Text>
        </View>
      ))}
      <Text variant="caption" weight="700">
        {t('dates.today')}
      </Text>
    </View>
  );
}

/** A stacked bar for each day of `month`, the result of summarizeMonth. */
export function UsageChart({ month: { start, days } }) {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormat();
  const peakBytes = Math.max(...days.map(({ totalBytes }) => totalBytes));
  const stepBytes = getStepBytes(peakBytes);
  const ticks = Array.from(
    { length: STEP_COUNT + 1 },
    (_, index) => (STEP_COUNT - index) * stepBytes,
  );
  const sizes = { today: formatBytes(days.at(-1).totalBytes), peak: formatBytes(peakBytes) };
  return (
    <View
      accessible
      role="img"
      aria-label={t('usage.chartLabel', sizes)}
      className="flex-row gap-2"
    >
      <View className="flex-1 pt-2">
        <View className="flex-row items-end" style={{ height: PLOT_HEIGHT }}>
          <View className="absolute inset-0 justify-between">
            {ticks.map((tick) => (
              <View key={tick} className="h-px bg-border" />
            ))}
          </View>
          {days.map(({ categories }, index) => (
            <DayBar key={index} categories={categories} maxBytes={ticks[0]} />
          ))}
        </View>
        <DayAxis start={start} dayCount={days.length} />
      </View>
      <View className="items-end justify-between" style={{ height: PLOT_HEIGHT + 16 }}>
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" color="text-muted">
            {tick === 0 ? formatNumber(0) : formatBytes(tick)}
          </Text>
        ))}
      </View>
    </View>
  );
}
