import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock-4';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/icon';

const ICONS = { queued: Clock, sent: Check, delivered: CheckCheck, failed: TriangleAlert };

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

export function StatusIcon({ status, tone = 'surface' }) {
  const { t } = useTranslation();
  const { color, capsule, onCapsule } = STATUS_TONES[tone];
  if (status === 'deleted') return null;
  return (
    <View accessible role="img" aria-label={t(`conversation.status.${status}`)}>
      {status === 'read' ? (
        <View className={`h-3.5 w-[22px] items-center justify-center rounded-full ${capsule}`}>
          <Icon as={CheckCheck} color={onCapsule} size={13} strokeWidth={3} />
        </View>
      ) : (
        <Icon as={ICONS[status]} color={status === 'failed' ? 'error' : color} size={15} />
      )}
    </View>
  );
}
