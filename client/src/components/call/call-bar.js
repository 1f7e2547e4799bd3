import { StatusBar } from 'expo-status-bar';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCallStatus } from './call-texts';
import { getContactName } from '../../contacts/names';
import { openCallScreen, useCallContact } from '../../hooks/use-call';
import { DataChip } from '../ui/data-chip';
import { Icon } from '../ui/icon';
import { TABULAR_DIGITS_STYLE, Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

function getBarIcon({ isMuted, video }) {
  if (video?.isCameraOn) return Video;
  return isMuted ? MicOff : Phone;
}

/** The minimised call, over the top of every other screen. */
export function CallBar({ snapshot, topInset, onLayout }) {
  const { t } = useTranslation();
  const name = getContactName(useCallContact(snapshot));
  const status = useCallStatus(snapshot);
  return (
    <View
      className="absolute inset-x-0 top-0 bg-call-background"
      style={{ paddingTop: topInset }}
      onLayout={onLayout}
    >
      <StatusBar style="light" />
      <Touchable
        aria-label={t('call.returnToCall', { name })}
        className="min-h-11 flex-row items-center gap-2 px-4"
        onPress={openCallScreen}
      >
        <Icon as={getBarIcon(snapshot)} color="white" size={16} />
        <Text variant="small" weight="600" color="white" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <Text variant="small" color="white" style={TABULAR_DIGITS_STYLE}>
          {status}
        </Text>
        {snapshot.bytesUsed > 0 && <DataChip kind="total" byteCount={snapshot.bytesUsed} />}
      </Touchable>
    </View>
  );
}
