import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isIncomingRing } from '../../calls/call-states';
import { navigateBack } from '../ui/header';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

export function MinimiseButton() {
  const { t } = useTranslation();
  return <IconButton icon={ChevronDown} label={t('call.minimise')} onPress={navigateBack} />;
}

export function CallHeader({ snapshot }) {
  const { t } = useTranslation();
  const isEncrypted = snapshot.media !== 'pstn';
  const canMinimise = snapshot.state !== 'ended' && !isIncomingRing(snapshot);
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <View className="w-11">{canMinimise && <MinimiseButton />}</View>
      <View className="me-11 flex-1 flex-row items-center justify-center gap-1.5">
        <Icon as={isEncrypted ? Lock : LockOpen} color="on-primary-container" size={13} />
        <Text variant="small" color="on-primary-container" className="shrink">
          {t(isEncrypted ? 'conversation.encrypted' : 'call.notEncrypted')}
        </Text>
      </View>
    </View>
  );
}
