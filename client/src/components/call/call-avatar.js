import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { getContactName } from '../../contacts/names';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { Avatar } from '../ui/avatar';
import { ThemeScope } from '../ui/theme';

const HALF_PULSE_MS = 800;
const PULSE_SCALE = 1.1;

/** The other party's avatar inside two rings, which pulse while `isRinging`. */
export function CallAvatar({ contact, isRinging }) {
  const isShortScreen = useIsShortScreen();
  const size = isShortScreen ? 72 : 128;
  const ringWidth = isShortScreen ? 10 : 18;
  const scale = useSharedValue(1);
  useEffect(() => {
    const pulse = withRepeat(withTiming(PULSE_SCALE, { duration: HALF_PULSE_MS }), -1, true);
    scale.set(isRinging ? pulse : withTiming(1));
  }, [isRinging, scale]);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View className="mb-3" style={{ padding: 2 * ringWidth }}>
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <View className="absolute inset-0 rounded-full bg-primary opacity-5" />
        <View className="flex-1 rounded-full bg-primary opacity-10" style={{ margin: ringWidth }} />
      </Animated.View>
      <View style={{ width: size, height: size }}>
        {/* The dark avatar colours vanish in the backdrop. */}
        <ThemeScope scheme="light">
          <Avatar
            id={contact.userId ?? ''}
            name={getContactName(contact)}
            avatarRef={contact.avatarRef}
            size={size}
          />
        </ThemeScope>
      </View>
    </View>
  );
}
