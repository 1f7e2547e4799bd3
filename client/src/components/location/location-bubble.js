import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapLink } from './map-link';
import { PositionArtwork } from './position-artwork';
import { formatCoordinates, useDistanceFormatter } from './position-format';
import { getContactFirstName } from '../../contacts/names';
import { useDistanceTo } from '../../hooks/use-position';
import { Bubble, getBubbleAppearance, isOutgoing } from '../chat/bubble';
import { MessageMeta } from '../chat/message-meta';
import { STATUS_TONES } from '../chat/status-icon';
import { Text } from '../ui/text';

const FOOTER_TONES = {
  surface: { border: 'border-border', linkColor: 'primary' },
  outgoing: { border: 'border-bubble-outgoing-inset', linkColor: 'on-bubble-outgoing' },
};

function getTitle(t, message, conversation) {
  if (message.isForwarded) return t('location.title');
  if (isOutgoing(message)) return t('location.own');
  // In a group, the bubble shows the sender's name already.
  if (conversation.type === 'group') return t('location.title');
  return t('location.ofContact', { name: getContactFirstName(conversation) });
}

export function LocationBubble({ message, conversation }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const position = message.details;
  const distanceM = useDistanceTo(isOutgoing(message) ? null : position);
  const { textColor, tone } = getBubbleAppearance(message);
  const { border, linkColor } = FOOTER_TONES[tone];
  const title = getTitle(t, message, conversation);
  const measurements = [
    position.accuracyM !== null &&
      t('location.accuracy', { distance: formatDistance(position.accuracyM) }),
    distanceM !== null && t('location.away', { distance: formatDistance(distanceM) }),
  ].filter(Boolean);
  return (
    <Bubble message={message} widthClassName="w-[272px]" className="px-2.5 pt-2.5">
      <View className="flex-row items-center gap-3 pb-2.5">
        <PositionArtwork size={60} className="rounded-xl" />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="small" weight="600" color={textColor} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color={STATUS_TONES[tone].color}>
            {formatCoordinates(position)}
          </Text>
          {measurements.length > 0 && (
            <Text variant="caption" color={STATUS_TONES[tone].color}>
              {measurements.join(' · ')}
            </Text>
          )}
        </View>
      </View>
      <View className={`flex-row flex-wrap items-center gap-x-1.5 border-t ${border}`}>
        {/* The key closes an open map when the list recycles this bubble. */}
        <MapLink key={message.id} position={position} title={title} color={linkColor} />
        <View className="ms-auto py-1.5">
          <MessageMeta message={message} tone={tone} />
        </View>
      </View>
    </Bubble>
  );
}
