// Not a paging FlatList: in a right-to-left layout, Android cannot keep a list's position when an
// earlier photo finishes its download.
import { useLayoutEffect, useState } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FittedPicture } from './fitted-picture';
import { VideoPlayer } from './video-player';
import { ZoomView } from './zoom-view';
import { useFileUri, usePictureUri } from '../../hooks/use-attachment';

const SWIPE_ACTIVATION_DISTANCE = 16;
// A released page continues at its velocity for this long, and then snaps to the nearest index.
const PROJECTION_SECONDS = 0.4;
const SNAP_TIMING = { duration: 220, easing: Easing.out(Easing.ease) };

function Page({ message, index, position, pageStep, size, isSelected, ...zoomProps }) {
  const { kind, localPath, details } = message;
  const videoUri = useFileUri(kind === 'video' && isSelected ? localPath : null);
  const pictureUri = usePictureUri(kind, localPath);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageStep }],
  }));
  return (
    <Animated.View aria-hidden={!isSelected} style={[StyleSheet.absoluteFill, offsetStyle]}>
      {videoUri ? (
        <VideoPlayer uri={videoUri} />
      ) : (
        <ZoomView {...size} {...zoomProps}>
          <FittedPicture uri={pictureUri} width={details.width} height={details.height} />
        </ZoomView>
      )}
    </Animated.View>
  );
}

/**
 * Returns the `swipe` gesture and the `position` that it moves, a fractional index. `pageStep` is
 * the signed horizontal distance from a page to the next.
 */
function usePageSwipe({ pageCount, pageStep, selectedIndex, onSelect }) {
  const position = useSharedValue(selectedIndex);
  const snapIndex = useSharedValue(selectedIndex);
  const minIndex = Math.max(0, selectedIndex - 1);
  const maxIndex = Math.min(pageCount - 1, selectedIndex + 1);

  useLayoutEffect(() => {
    if (snapIndex.get() === selectedIndex) return;
    snapIndex.set(selectedIndex);
    position.set(selectedIndex);
  }, [position, selectedIndex, snapIndex]);

  const swipe = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      position.set(clamp(position.get() - changeX / pageStep, minIndex, maxIndex));
    })
    .onEnd(({ velocityX }) => {
      const projectedPosition = position.get() - (velocityX * PROJECTION_SECONDS) / pageStep;
      const index = clamp(
        Math.round(projectedPosition),
        Math.floor(position.get()),
        Math.ceil(position.get()),
      );
      snapIndex.set(index);
      position.set(withTiming(index, SNAP_TIMING));
      scheduleOnRN(onSelect, index);
    });

  return { swipe, position };
}

/** One page per message, of which the selected one and its neighbours are mounted. */
export function ViewerPager({ messages, selectedIndex, onSelect }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [zoomedId, setZoomedId] = useState(null);
  const pageStep = I18nManager.isRTL ? -size.width : size.width;
  const pageCount = messages.length;
  const { swipe, position } = usePageSwipe({ pageCount, pageStep, selectedIndex, onSelect });
  const isMeasured = size.width > 0;

  if (zoomedId !== null && zoomedId !== messages[selectedIndex].id) setZoomedId(null);

  function handleLayout({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  function renderPage(message, index) {
    if (Math.abs(index - selectedIndex) > 1) return null;
    return (
      <Page
        key={message.id}
        message={message}
        index={index}
        position={position}
        pageStep={pageStep}
        size={size}
        isSelected={index === selectedIndex}
        isZoomed={message.id === zoomedId}
        onZoomChange={(isZoomed) => setZoomedId(isZoomed ? message.id : null)}
      />
    );
  }

  return (
    <GestureDetector gesture={swipe.enabled(isMeasured && zoomedId === null)}>
      <View collapsable={false} className="flex-1 overflow-hidden" onLayout={handleLayout}>
        {isMeasured && messages.map(renderPage)}
      </View>
    </GestureDetector>
  );
}
