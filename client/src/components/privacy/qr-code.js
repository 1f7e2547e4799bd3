import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { Logo } from '../ui/artwork';
import { useTheme } from '../ui/theme';

// Level H restores the modules under the logo. Scanners need a border of 4 modules.
const QR_OPTIONS = { ecc: 'H', border: 4 };
const LOGO_SIZE_RATIO = 0.14;

function buildQrPath(payload) {
  const { data: rows, size: moduleCount } = encode(payload, QR_OPTIONS);
  const squares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { path: squares.join(''), moduleCount };
}

/** Dark on light in both themes, because not every scanner reads an inverted code. */
export function QrCode({ payload, label, size }) {
  const { colors } = useTheme();
  const { path, moduleCount } = useMemo(() => buildQrPath(payload), [payload]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center rounded-2xl bg-white"
    >
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={colors.black} />
      </Svg>
      <View className="absolute rounded-xl bg-white p-1.5">
        <Logo size={size * LOGO_SIZE_RATIO} />
      </View>
    </View>
  );
}
