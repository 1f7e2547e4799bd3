import { useTranslation } from 'react-i18next';

import { isIncomingRing } from '../../calls/call-states';
import { useFormat } from '../../hooks/use-format';

const BITS_PER_KILOBIT = 1000;
const KILOBITS_PER_MEGABIT = 1000;

/** Returns the line under the name: the state, the duration, or why the call ended. */
export function useCallStatus(snapshot) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { state, media, endReason, durationSec } = snapshot;
  if (isIncomingRing(snapshot)) return t(`call.incoming.${media}`);
  if (state === 'ended') return t(`call.endReasons.${endReason}.title`);
  return state === 'active' ? formatDuration(durationSec) : t(`call.states.${state}`);
}

/** Returns `{ value, unit }` as texts. */
export function useBitrateText(bitsPerSecond = 0) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const kilobits = Math.round(bitsPerSecond / BITS_PER_KILOBIT);
  if (kilobits < KILOBITS_PER_MEGABIT) {
    return { value: formatNumber(kilobits), unit: t('call.meter.kbps') };
  }
  const megabits = Number((kilobits / KILOBITS_PER_MEGABIT).toFixed(1));
  return { value: formatNumber(megabits), unit: t('call.meter.mbps') };
}
