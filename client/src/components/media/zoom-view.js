import { useEffect } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;
const MAX_TAP_DISTANCE = 16;
const ZOOM_TIMING = { duration: 200 };

/** Zooms by pinch or double tap. It pans only while `isZoomed`, so that a swipe turns the page. */
export function ZoomView({ width, height, isZoomed, onZoomChange, children }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1, ZOOM_TIMING));
  }, [isZoomed, scale]);

  function clampOffset(offset, length, currentScale) {
    'worklet';
    const maxOffset = (length * (currentScale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      const shouldZoom = scale.get() === 1;
      if (shouldZoom) {
        offsetX.set((width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
        offsetY.set((height / 2 - y) * (DOUBLE_TAP_SCALE - 1));
      }
      scale.set(withTiming(shouldZoom ? DOUBLE_TAP_SCALE : 1, ZOOM_TIMING));
      scheduleOnRN(onZoomChange, shouldZoom);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ width, height }, zoomStyle]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
