import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../ui/theme';

const RING_RADII = [17, 25, 33];

/** A position marker inside rings. It stands for a map, without the cost of tiles. */
export function PositionArtwork({ size, className }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className={`overflow-hidden bg-primary-container ${className}`}>
      <Svg width={size} height={size} viewBox="-30 -30 60 60">
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            r={radius}
            fill="none"
            stroke={colors.brand}
            strokeOpacity={0.35}
            vectorEffect="non-scaling-stroke"
          />
        ))}
        <Circle r={12} fill={colors.brand} fillOpacity={0.25} />
        <Circle r={5.5} fill={colors.primary} stroke={colors.surface} strokeWidth={2} />
      </Svg>
    </View>
  );
}
