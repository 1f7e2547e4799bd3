import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/use-format';
import { isolateText } from '../../utils/bidi-isolation';

const METERS_PER_KILOMETER = 1000;

/** Coordinates keep their decimal points and their order in every language, as maps apps expect. */
export function formatCoordinates({ latitude, longitude }) {
  return isolateText(`${latitude.toFixed(4)}, ${longitude.toFixed(4)}`);
}

export function useDistanceFormatter() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return function formatDistance(meters) {
    if (meters < METERS_PER_KILOMETER) return t('units.meters', { value: formatNumber(meters) });
    const kilometers = meters / METERS_PER_KILOMETER;
    const roundedKilometers = Number(kilometers.toFixed(kilometers < 10 ? 1 : 0));
    return t('units.kilometers', { value: formatNumber(roundedKilometers) });
  };
}
