import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Screen } from '../ui/screen';
import { useTheme } from '../ui/theme';

function Gradient() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="callGradient" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors['call-background']} />
          <Stop offset="0.7" stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#callGradient)" />
    </Svg>
  );
}

/** A call's screen: `children` inside the safe area, over an edge-to-edge `background`. */
export function CallBackdrop({ background = <Gradient />, children }) {
  return (
    <View className="flex-1 bg-background">
      <StatusBar style="light" />
      {background}
      <Screen className="bg-transparent">{children}</Screen>
    </View>
  );
}
