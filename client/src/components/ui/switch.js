import { selectionAsync } from 'expo-haptics';
import { I18nManager, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MenuRow } from './card';

const THUMB_TRAVEL = I18nManager.isRTL ? -20 : 20;
const THUMB_TIMING = { duration: 140 };

/** Returns the props that make a Touchable a switch, so that a whole row is the touch target. */
export function getSwitchProps(isOn, onChange) {
  return {
    role: 'switch',
    'aria-checked': isOn,
    onPress() {
      selectionAsync();
      onChange(!isOn);
    },
  };
}

/** The track and thumb of a switch. Place it in a Touchable that has getSwitchProps. */
export function SwitchIndicator({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  return (
    <View className={`w-12 items-start rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-[22px] w-[22px] rounded-full bg-on-primary" />
      </Animated.View>
    </View>
  );
}

/** A MenuRow that toggles. */
export function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <MenuRow {...getSwitchProps(isOn, onChange)} {...props}>
      <SwitchIndicator isOn={isOn} />
    </MenuRow>
  );
}
