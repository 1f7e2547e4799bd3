import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const EASE_OUT = Easing.out(Easing.ease);
// With reduced motion, Reanimated skips every animation that does not opt out.
const REDUCED_MOTION_TIMING = { duration: 100, reduceMotion: ReduceMotion.Never };
const SHAKE_OFFSETS = [6, -6, 6, -6, 0];
const SHAKE_STEP_MS = 48;

/**
 * Returns the `style` for a `progress` from 0 to 1. At 0 the view is transparent, offset down by
 * `distance` and scaled to `initialScale`. With reduced motion it is only transparent.
 */
export function useFade(initialProgress, { distance = 0, initialScale = 1 }) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(initialProgress);
  const style = useAnimatedStyle(() => {
    const displacement = isMotionReduced ? 0 : 1 - progress.get();
    return {
      opacity: progress.get(),
      transform: [
        { translateY: displacement * distance },
        { scale: 1 - displacement * (1 - initialScale) },
      ],
    };
  });
  const animateProgress = useCallback(
    (target, duration) => {
      const timing = isMotionReduced ? REDUCED_MOTION_TIMING : { duration, easing: EASE_OUT };
      progress.set(withTiming(target, timing));
    },
    [isMotionReduced, progress],
  );
  return { progress, style, animateProgress };
}

/** Fades in if `isVisible`, and otherwise out: on mounting, and on each change. See useFade. */
export function Fade({ isVisible = true, durationMs, distance, initialScale, style, ...props }) {
  const fade = useFade(isVisible ? 0 : 1, { distance, initialScale });
  const { animateProgress } = fade;
  useEffect(() => {
    animateProgress(isVisible ? 1 : 0, durationMs);
  }, [animateProgress, isVisible, durationMs]);
  return <Animated.View style={[style, fade.style]} {...props} />;
}

/** Grows to its full size when it mounts, to confirm a success. */
export function ScaleIn({ children }) {
  return (
    <Fade initialScale={0.8} durationMs={200}>
      {children}
    </Fade>
  );
}

/** Shakes, with an error haptic, each time `error` becomes a new value. */
export function ShakeOnError({ error, children }) {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (!error) return undefined;
    notificationAsync(NotificationFeedbackType.Error);
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
    return () => offset.set(0);
  }, [error, offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
