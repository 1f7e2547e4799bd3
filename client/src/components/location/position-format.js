import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/use-format';

const METERS_PER_KILOMETER = 1000;
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Coordinates keep their decimal points and their order in every language, as maps apps expect. */
export function formatCoordinates({ latitude, longitude }) {
  const text = `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`;
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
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
