import MicOff from 'lucide-react-native/icons/mic-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallControl, HangUpGlyph } from './call-control';

/** Mute, Speaker, the CallControls in `children`, and End. */
export function ControlPanel({ call, snapshot, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'call.controls' });
  const { isMuted, isSpeakerOn } = snapshot;
  return (
    <View className="flex-row rounded-sheet bg-surface px-2 pb-3 pt-4">
      <CallControl
        icon={MicOff}
        label={t('mute')}
        isOn={isMuted}
        onPress={() => call.setMuted(!isMuted)}
      />
      <CallControl
        icon={Volume2}
        label={t('speaker')}
        isOn={isSpeakerOn}
        onPress={() => call.setSpeakerOn(!isSpeakerOn)}
      />
      {children}
      <CallControl
        icon={HangUpGlyph}
        tone="end"
        label={t('end')}
        onPress={() => call.end('hungUp')}
      />
    </View>
  );
}
