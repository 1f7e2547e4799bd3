import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '../ui/icon';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const BUTTON_SIZE = 44;
const RING_RADIUS = 18;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const ICONS = { downloadable: ArrowDownToLine, failed: RotateCw, downloading: X, uploading: X };

const TONES = {
  surface: { fill: 'bg-primary-container', color: 'on-primary-container' },
  overlay: { fill: 'bg-overlay', color: 'white' },
};

export function isTransferActive({ state }) {
  return state === 'uploading' || state === 'downloading';
}

function ProgressRing({ progress, color }) {
  const { colors } = useTheme();
  const center = BUTTON_SIZE / 2;
  const ring = {
    cx: center,
    cy: center,
    r: RING_RADIUS,
    fill: 'none',
    stroke: colors[color],
    strokeWidth: 2.5,
  };
  return (
    <View aria-hidden className="absolute inset-0 -rotate-90">
      <Svg width={BUTTON_SIZE} height={BUTTON_SIZE}>
        <Circle {...ring} strokeOpacity={0.25} />
        <Circle
          {...ring}
          strokeLinecap="round"
          strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

/** Starts, cancels or retries the `transfer` of useAttachment. Renders nothing if none is due. */
export function TransferButton({ transfer, tone = 'surface' }) {
  const { t } = useTranslation();
  const { state, progress } = transfer;
  if (!ICONS[state]) return null;
  const { fill, color } = TONES[tone];
  const isActive = isTransferActive(transfer);
  return (
    <Touchable
      aria-label={t(`media.transferAction.${state}`)}
      className={`h-11 w-11 items-center justify-center rounded-full ${fill}`}
      onPress={isActive ? transfer.cancelTransfer : transfer.startDownload}
    >
      {isActive && <ProgressRing progress={progress} color={color} />}
      <Icon as={ICONS[state]} color={color} size={isActive ? 18 : 22} />
    </Touchable>
  );
}
