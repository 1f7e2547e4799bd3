import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Reply from 'lucide-react-native/icons/reply';
import { I18nManager, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../ui/icon';

const LONG_PRESS_MS = 400;
const SWIPE_ACTIVATION_DISTANCE = 20;
const MAX_VERTICAL_DISTANCE = 12;
const REPLY_DISTANCE = 48;
const MAX_SWIPE_DISTANCE = 72;
const RETURN_DURATION_MS = 160;
const ICON_STYLE = { position: 'absolute', top: 0, bottom: 0, start: 8, justifyContent: 'center' };

function playLightHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}

/**
 * Detects a long press, and if `canReply` a swipe towards the end of the line. Either one cancels
 * the press of a control among `children`.
 */
export function MessageGestures({ canReply, onReply, onLongPress, children }) {
  const distance = useSharedValue(0);
  const directionSign = I18nManager.isRTL ? -1 : 1;

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(() => {
      impactAsync(ImpactFeedbackStyle.Medium);
      onLongPress();
    });

  const swipe = Gesture.Pan()
    .enabled(canReply)
    .activeOffsetX(directionSign * SWIPE_ACTIVATION_DISTANCE)
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) => {
      const nextDistance = clamp(directionSign * translationX, 0, MAX_SWIPE_DISTANCE);
      if (distance.get() < REPLY_DISTANCE && nextDistance >= REPLY_DISTANCE) {
        scheduleOnRN(playLightHaptic);
      }
      distance.set(nextDistance);
    })
    .onEnd((event, isSuccessful) => {
      if (isSuccessful && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, { duration: RETURN_DURATION_MS }));
    });

  const iconStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, distance.get() / REPLY_DISTANCE),
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: directionSign * distance.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(swipe, longPress)} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[ICON_STYLE, iconStyle]}>
          <Icon as={Reply} color="text-muted" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
