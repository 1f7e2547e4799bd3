import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { FittedPicture } from './fitted-picture';
import { VideoPlayer } from './video-player';
import { ZoomView } from './zoom-view';
import { useFileUri, usePictureUri } from '../../hooks/use-attachment';

// An earlier photo can finish its download while a later one is shown.
const SCROLL_ANCHORING = { minIndexForVisible: 0 };
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

function Page({ message, isSelected, size, isZoomed, onZoomChange }) {
  const { kind, localPath, details } = message;
  const videoUri = useFileUri(kind === 'video' && isSelected ? localPath : null);
  const pictureUri = usePictureUri(kind, localPath);
  return (
    <View aria-hidden={!isSelected} style={size}>
      {videoUri ? (
        <VideoPlayer uri={videoUri} />
      ) : (
        <ZoomView {...size} isZoomed={isZoomed} onZoomChange={onZoomChange}>
          <FittedPicture uri={pictureUri} width={details.width} height={details.height} />
        </ZoomView>
      )}
    </View>
  );
}

/** One page per message. `onSelect(messageId)` must be stable, and `ref` offers `showPage(index)`. */
export function ViewerPager({ ref, messages, selectedIndex, onSelect }) {
  const listRef = useRef(null);
  const [size, setSize] = useState(null);
  const [isZoomedById, setIsZoomedById] = useState({});

  useImperativeHandle(ref, () => ({
    showPage(index) {
      onSelect(messages[index].id);
      listRef.current?.scrollToIndex({ index, animated: false });
    },
  }));

  const handleViewableItems = useCallback(
    ({ viewableItems: [page] }) => page && onSelect(page.item.id),
    [onSelect],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  const renderPage = ({ item, index }) => (
    <Page
      message={item}
      size={size}
      isSelected={index === selectedIndex}
      isZoomed={isZoomedById[item.id] ?? false}
      onZoomChange={(isZoomed) =>
        setIsZoomedById((current) => ({ ...current, [item.id]: isZoomed }))
      }
    />
  );

  return (
    <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
      {size && (
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEnabled={!isZoomedById[messages[selectedIndex].id]}
          data={messages}
          renderItem={renderPage}
          getItemLayout={(data, index) => ({
            length: size.width,
            offset: size.width * index,
            index,
          })}
          initialScrollIndex={selectedIndex}
          initialNumToRender={1}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          windowSize={3}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={handleViewableItems}
        />
      )}
    </View>
  );
}
