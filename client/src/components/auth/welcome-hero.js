import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  TEXT_MESSAGE_BYTES,
  VOICE_CALL_MINUTES_PER_MB,
  VOICE_NOTE_BYTES_PER_SECOND,
} from '../../constants/data-costs';
import { Logo } from '../ui/artwork';
import { DataChip } from '../ui/data-chip';
import { Icon } from '../ui/icon';
import { TAIL_CORNERS } from '../ui/tail-corners';
import { Text } from '../ui/text';

const MIN_WINDOW_HEIGHT = 740;
const SAMPLE_NOTE_SECONDS = 8;
const WAVEFORM_HEIGHTS = [5, 9, 14, 8, 18, 12, 16, 7];
const BUBBLE = 'absolute flex-row items-center gap-2 rounded-card px-3 py-2';

function CostSamples() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="h-[330px] items-center justify-center">
      <View className="absolute h-[336px] w-[336px] rounded-full bg-surface opacity-25" />
      <View className="absolute h-[244px] w-[244px] rounded-full bg-surface opacity-40" />
      <View className="h-[156px] w-[156px] items-center justify-center rounded-full bg-surface">
        <Logo size={112} />
      </View>
      <View className={`${BUBBLE} start-6 top-5 ${TAIL_CORNERS.bottomStart} bg-surface`}>
        <Text variant="small" weight="500">
          {t('welcome.sampleText')}
        </Text>
        <DataChip kind="download" byteCount={TEXT_MESSAGE_BYTES} />
      </View>
      <View className={`${BUBBLE} end-6 top-[68px] ${TAIL_CORNERS.bottomEnd} bg-bubble-outgoing`}>
        <View className="flex-row items-center gap-0.5">
          {WAVEFORM_HEIGHTS.map((height) => (
            <View
              key={height}
              className="w-[3px] rounded-full bg-on-bubble-outgoing"
              style={{ height }}
            />
          ))}
        </View>
        <DataChip kind="upload" byteCount={SAMPLE_NOTE_SECONDS * VOICE_NOTE_BYTES_PER_SECOND} />
      </View>
      <View className={`${BUBBLE} bottom-8 bg-surface`}>
        <Icon as={Phone} color="primary" size={16} />
        <Text variant="small" weight="500">
          {t('welcome.sampleCall', { minutes: VOICE_CALL_MINUTES_PER_MB })}
        </Text>
        <DataChip kind="total" byteCount={1_000_000} />
      </View>
    </View>
  );
}

/** The Welcome artwork. It shrinks to the logo when the form needs the room. */
export function WelcomeHero({ isCompact }) {
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View
      className="overflow-hidden rounded-b-sheet bg-primary-container"
      style={{ paddingTop: top }}
    >
      {isCompact || isKeyboardVisible || height < MIN_WINDOW_HEIGHT * Math.max(1, fontScale) ? (
        <View className="items-center py-2">
          <Logo size={56} />
        </View>
      ) : (
        <CostSamples />
      )}
    </View>
  );
}
