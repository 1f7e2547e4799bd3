import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Grip from 'lucide-react-native/icons/grip';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MEDIA_ICONS } from './call-buttons';
import { getContactName } from '../../contacts/names';
import { useStartCall } from '../../hooks/use-call';
import { useFormat } from '../../hooks/use-format';
import { Avatar } from '../ui/avatar';
import { DataChip } from '../ui/data-chip';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const DIRECTION_ICONS = { in: ArrowDownLeft, out: ArrowUpRight };

function describeCall(t, { formatDuration, formatMoney }, call) {
  const { state, direction, media, durationSec, costMinor, currency } = call;
  if (state !== 'ended') {
    const outcome = state === 'missed' && direction === 'out' ? 'unanswered' : state;
    return t(`calls.outcome.${outcome}.${media}`);
  }
  const parts = [t(`calls.media.${media}`), formatDuration(durationSec)];
  if (costMinor !== null) parts.push(formatMoney(costMinor, currency));
  return parts.join(' · ');
}

function DialOutAvatar() {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-surface-variant">
      <Icon as={Grip} color="text-muted" size={20} />
    </View>
  );
}

export function CallLogRow({ call }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const startCall = useStartCall();
  const { peerId, dialledNumber, media, direction } = call;
  const name = getContactName(dialledNumber ? { phoneE164: dialledNumber } : call);
  const isMissed = call.state === 'missed' && direction === 'in';

  function callBack() {
    // Dial-out shows the rate before it spends credit.
    if (dialledNumber) router.push({ pathname: '/dial-out', params: { number: dialledNumber } });
    else startCall(peerId, media);
  }

  return (
    <Touchable
      accessibilityHint={t('calls.callBack')}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2"
      onPress={callBack}
    >
      {dialledNumber ? (
        <DialOutAvatar />
      ) : (
        <Avatar id={peerId} name={name} avatarRef={call.avatarRef} size={44} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text
            weight="600"
            color={isMissed ? 'error' : 'text'}
            numberOfLines={1}
            className="shrink"
          >
            {name}
          </Text>
          <Text variant="caption" color="text-muted">
            {formatters.formatTime(call.startedAt)}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          <View accessible role="img" aria-label={t(`calls.direction.${direction}`)}>
            <Icon
              as={isMissed ? PhoneMissed : DIRECTION_ICONS[direction]}
              color={isMissed ? 'error' : 'text-muted'}
              size={15}
            />
          </View>
          <Text variant="small" color="text-muted" className="flex-1">
            {describeCall(t, formatters, call)}
          </Text>
          {call.bytesUsed > 0 && <DataChip kind="total" byteCount={call.bytesUsed} />}
        </View>
      </View>
      <Icon as={MEDIA_ICONS[media] ?? MEDIA_ICONS.voice} color="primary" size={20} />
    </Touchable>
  );
}
