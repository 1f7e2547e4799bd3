import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CATEGORY_FILLS } from './category-fills';
import { useFormat } from '../../hooks/use-format';
import { CATEGORIES } from '../../usage/summaries';
import { sumBytes, sumTraffic } from '../../usage/traffic';
import { Card } from '../ui/card';
import { TABULAR_DIGITS_STYLE, Text } from '../ui/text';

const MIN_SINGLE_LINE_WIDTH = 320;

/** Returns whether the text is too large for a name and two figures on one line. */
function useIsStacked() {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_SINGLE_LINE_WIDTH * fontScale;
}

function Cell(textProps) {
  const width = useIsStacked() ? 'w-2/5' : 'w-1/4';
  return (
    <View className={`items-end ${width}`}>
      <Text variant="preview" style={TABULAR_DIGITS_STYLE} {...textProps} />
    </View>
  );
}

/** With a `fill`, the row has a legend swatch and the sum of both directions. */
function TrafficRow({ name, traffic, fill, weight, color }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const nameLayout = useIsStacked()
    ? 'grow basis-3/4 flex-row flex-wrap items-baseline gap-x-2'
    : 'flex-1 items-start';
  const sent = formatBytes(traffic.bytesOut);
  const received = formatBytes(traffic.bytesIn);
  return (
    <View
      accessible
      role="group"
      aria-label={t('usage.rowLabel', { name, sent, received })}
      className="flex-row flex-wrap items-center justify-end px-4"
    >
      {fill ? <View className={`me-3 h-8 w-2.5 rounded ${fill}`} /> : null}
      <View className={nameLayout}>
        <Text weight={weight ?? '500'} color={color}>
          {name}
        </Text>
        {fill ? (
          <Text variant="small" color="text-muted">
            {formatBytes(sumBytes([traffic]))}
          </Text>
        ) : null}
      </View>
      <Cell weight={weight} color={color}>
        {sent}
      </Cell>
      <Cell weight={weight} color={color}>
        {received}
      </Cell>
    </View>
  );
}

/** The bytes sent and received in `month`, the result of summarizeMonth. */
export function CategoryTable({ month: { categories, metered } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage' });
  const isStacked = useIsStacked();
  return (
    <Card className="gap-2 py-3">
      <View className="-mb-1 flex-row px-4">
        <View className="flex-1 items-start">
          {!isStacked && (
            <Text variant="caption" color="text-muted">
              {t('category')}
            </Text>
          )}
        </View>
        <Cell variant="caption" color="text-muted">
          {t('sent')}
        </Cell>
        <Cell variant="caption" color="text-muted">
          {t('received')}
        </Cell>
      </View>
      {CATEGORIES.map((category, index) => (
        <Fragment key={category}>
          {index > 0 && <View className="ms-[38px] h-px bg-border" />}
          <TrafficRow
            name={t(`categories.${category}`)}
            traffic={categories[category]}
            fill={CATEGORY_FILLS[category]}
          />
        </Fragment>
      ))}
      <View className="mb-1 h-px bg-border" />
      <TrafficRow name={t('total')} traffic={sumTraffic(Object.values(categories))} weight="600" />
      <TrafficRow name={t('metered')} traffic={metered} weight="400" color="text-muted" />
    </Card>
  );
}
