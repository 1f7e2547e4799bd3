import MicOff from 'lucide-react-native/icons/mic-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallBackdrop } from './call-backdrop';
import { AcceptGlyph, CallControl } from './call-control';
import { CallHeader } from './call-header';
import { CallIdentity } from './call-identity';
import { getContactFirstName } from '../../contacts/names';
import { useCallContact } from '../../hooks/use-call';
import { useFormat } from '../../hooks/use-format';
import { useAccountContext } from '../../hooks/use-runtime';
import { Button } from '../ui/button';
import { DataChip } from '../ui/data-chip';
import { PermissionDenied } from '../ui/permission-denied';
import { Text } from '../ui/text';

// Another call would end for the same reason.
const PERMANENT_END_REASONS = ['accountDeleted', 'blocked'];

/** Returns whether an ended call stays on screen until the user closes it. */
export function needsExplanation({ endReason, direction }) {
  const isOwnChoice = direction === 'in' && ['declined', 'unanswered'].includes(endReason);
  return !isOwnChoice && endReason !== 'hungUp';
}

function CallSummary({ snapshot }) {
  const { formatDuration } = useFormat();
  return (
    <View className="mb-3 flex-row items-center gap-3">
      <Text weight="600">{formatDuration(snapshot.durationSec)}</Text>
      <DataChip isLarge kind="total" byteCount={snapshot.bytesUsed} />
    </View>
  );
}

function EndExplanation({ snapshot }) {
  const { t } = useTranslation();
  const name = getContactFirstName(useCallContact(snapshot));
  const { endReason, isTurnOff, media } = snapshot;
  const context = isTurnOff && media !== 'pstn' ? 'turnOff' : media;
  return (
    <Text color="text-muted" className="max-w-72 text-center">
      {t(`call.endReasons.${endReason}.description`, { name, context })}
    </Text>
  );
}

export function EndedCall({ snapshot, detail, onCallAgain }) {
  const { t } = useTranslation();
  const { calls } = useAccountContext();
  const dismissCall = () => calls.dismissEndedCall();
  if (snapshot.endReason === 'microphoneDenied') {
    return (
      <CallBackdrop background={null}>
        <PermissionDenied permission="callMicrophone" icon={MicOff}>
          <Button variant="text" label={t('common.close')} onPress={dismissCall} />
        </PermissionDenied>
      </CallBackdrop>
    );
  }
  return (
    <CallBackdrop>
      <CallHeader snapshot={snapshot} />
      <CallIdentity snapshot={snapshot}>
        {snapshot.connectedAt !== null && <CallSummary snapshot={snapshot} />}
        {detail}
        {needsExplanation(snapshot) && <EndExplanation snapshot={snapshot} />}
      </CallIdentity>
      {needsExplanation(snapshot) && (
        <View className="flex-row pb-12">
          <CallControl isLarge icon={X} label={t('common.close')} onPress={dismissCall} />
          {!PERMANENT_END_REASONS.includes(snapshot.endReason) && (
            <CallControl
              isLarge
              tone="accept"
              icon={AcceptGlyph}
              label={t('call.callAgain')}
              onPress={onCallAgain}
            />
          )}
        </View>
      )}
    </CallBackdrop>
  );
}
