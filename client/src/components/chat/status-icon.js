import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock-4';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreviousValue } from '../../hooks/use-previous-value';
import { Icon } from '../ui/icon';
import { Fade } from '../ui/motion';

const ICONS = { queued: Clock, sent: Check, delivered: CheckCheck, failed: TriangleAlert };
const CROSS_FADE_MS = 120;
const PREVIOUS_GLYPH_STYLE = { position: 'absolute', end: 0 };

/** The colours of a message's time and status on each kind of background. */
export const STATUS_TONES = {
  surface: { color: 'text-muted', capsule: 'bg-primary', onCapsule: 'on-primary' },
  outgoing: {
    color: 'on-bubble-outgoing-muted',
    capsule: 'bg-on-bubble-outgoing',
    onCapsule: 'bubble-outgoing',
  },
  overlay: { color: 'white', capsule: 'bg-white', onCapsule: 'black' },
};

function StatusGlyph({ status, tone }) {
  const { color, capsule, onCapsule } = STATUS_TONES[tone];
  if (status !== 'read') {
    return <Icon as={ICONS[status]} color={status === 'failed' ? 'error' : color} size={15} />;
  }
  return (
    <View className={`h-3.5 w-[22px] items-center justify-center rounded-full ${capsule}`}>
      <Icon as={CheckCheck} color={onCapsule} size={13} strokeWidth={3} />
    </View>
  );
}

/** Cross-fades when `status` changes while `itemId`, which identifies its owner, stays the same. */
export function StatusIcon({ itemId, status, tone = 'surface' }) {
  const { t } = useTranslation();
  const previousStatus = usePreviousValue(itemId, status);
  if (status === 'deleted') return null;
  const glyph = <StatusGlyph status={status} tone={tone} />;
  return (
    <View accessible role="img" aria-label={t(`conversation.status.${status}`)}>
      {previousStatus in ICONS ? (
        <Fragment key={status}>
          <Fade isVisible={false} durationMs={CROSS_FADE_MS} style={PREVIOUS_GLYPH_STYLE}>
            <StatusGlyph status={previousStatus} tone={tone} />
          </Fade>
          <Fade durationMs={CROSS_FADE_MS}>{glyph}</Fade>
        </Fragment>
      ) : (
        glyph
      )}
    </View>
  );
}
