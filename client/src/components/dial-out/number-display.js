import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DIAL_OUT_BYTES_PER_MINUTE } from '../../constants/data-costs';
import { useFormat } from '../../hooks/use-format';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { describeCountry } from '../phone-number/countries';
import { DataChip } from '../ui/data-chip';
import { Spinner } from '../ui/spinner';
import { LEFT_TO_RIGHT_STYLE, Text } from '../ui/text';

const NUMBER_STYLE = { fontSize: 32, lineHeight: 40 };
const NARROW_NUMBER_STYLE = { fontSize: 26, lineHeight: 32 };

function CostChips({ rate, isLarge }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatPerMinute = (cost) => t('dialOut.perMinute', { cost });
  return (
    <View className="mt-2 flex-row flex-wrap justify-center gap-2">
      <View
        className={`justify-center rounded-full bg-surface-variant ${isLarge ? 'min-h-[30px] px-3' : 'min-h-[22px] px-2'}`}
      >
        <Text variant={isLarge ? 'small' : 'caption'} weight="600">
          {formatPerMinute(formatMoney(rate.perMinuteMinor, rate.currency))}
        </Text>
      </View>
      <DataChip
        isLarge={isLarge}
        isEstimate
        kind="total"
        byteCount={DIAL_OUT_BYTES_PER_MINUTE}
        formatLabel={formatPerMinute}
      />
    </View>
  );
}

/** `number` is the result of describeDialString. */
export function NumberDisplay({ number, rate, isLoadingRate }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  if (number.text === '') {
    return (
      <View className="gap-1">
        <Text variant="title" className="text-center">
          {t('dialOut.emptyTitle')}
        </Text>
        <Text variant="small" color="text-muted" className="text-center">
          {t('dialOut.emptyDescription')}
        </Text>
      </View>
    );
  }
  const country = number.country && describeCountry(number.country);
  return (
    <View className="gap-1.5">
      <View style={LEFT_TO_RIGHT_STYLE}>
        <Text
          variant="headline"
          weight="600"
          className="text-center"
          style={isNarrow ? NARROW_NUMBER_STYLE : NUMBER_STYLE}
        >
          {number.text}
        </Text>
      </View>
      {country && (
        <Text variant="small" color="text-muted" className="text-center">
          {country.flag}{' '}
          {t('dialOut.destination', { country: country.name, context: number.lineType })}
        </Text>
      )}
      {rate && <CostChips rate={rate} isLarge={!isNarrow} />}
      {isLoadingRate && <Spinner className="mt-2 h-[30px]" />}
    </View>
  );
}
