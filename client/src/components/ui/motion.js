// Reanimated skips these animations when the phone asks for reduced motion.
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [6, -6, 6, -6, 0];
const SHAKE_STEP_MS = 48;
const INITIAL_SCALE = 0.8;
const SCALE_IN_MS = 200;

/** Returns a shared value that eases from 0 to 1 when the component mounts. */
function useEntryProgress(durationMs) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.ease) }));
  }, [progress, durationMs]);
  return progress;
}

/** Grows to its full size when it mounts, to confirm a success. */
export function ScaleIn({ children }) {
  const progress = useEntryProgress(SCALE_IN_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get() }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

/** Fades in and moves up by `distance` when it mounts. */
export function SlideIn({ distance, durationMs, style, children }) {
  const progress = useEntryProgress(durationMs);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

/** Shakes, with an error haptic, each time `error` becomes a new value. */
export function ShakeOnError({ error, children }) {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (!error) return;
    notificationAsync(NotificationFeedbackType.Error);
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [error, offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
