import { useLayoutEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DISTANCE = 8;
const TIMING = { duration: 160, easing: Easing.out(Easing.ease) };

/**
 * Fades in and moves up if `messageId` is in the Set `newMessageIds`, and removes it from there.
 * Unlike SlideIn it does not depend on mounting, because the list recycles its rows.
 */
export function EntryMotion({ messageId, newMessageIds, children }) {
  const progress = useSharedValue(newMessageIds.has(messageId) ? 0 : 1);
  useLayoutEffect(() => {
    const isNew = newMessageIds.delete(messageId);
    progress.set(isNew ? 0 : 1);
    if (isNew) progress.set(withTiming(1, TIMING));
  }, [messageId, newMessageIds, progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * DISTANCE }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
