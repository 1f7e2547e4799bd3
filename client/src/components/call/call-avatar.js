import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { getContactName } from '../../contacts/names';
import { Avatar } from '../ui/avatar';

const HALF_PULSE_MS = 800;
const PULSE_SCALE = 1.1;

/** The other party's avatar inside two rings, which pulse while `isRinging`. */
export function CallAvatar({ contact, isRinging }) {
  const scale = useSharedValue(1);
  useEffect(() => {
    const pulse = withRepeat(withTiming(PULSE_SCALE, { duration: HALF_PULSE_MS }), -1, true);
    scale.set(isRinging ? pulse : withTiming(1));
  }, [isRinging, scale]);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View className="mb-3 h-[200px] w-[200px] items-center justify-center">
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <View className="absolute inset-0 rounded-full bg-primary opacity-5" />
        <View className="absolute inset-[18px] rounded-full bg-primary opacity-10" />
      </Animated.View>
      <Avatar
        id={contact.userId ?? ''}
        name={getContactName(contact)}
        avatarRef={contact.avatarRef}
        size={128}
      />
    </View>
  );
}
