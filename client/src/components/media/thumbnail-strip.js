import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Touchable } from '../ui/touchable';

const CELL_SIZE = 52;

const getItemLayout = (data, index) => ({ length: CELL_SIZE, offset: CELL_SIZE * index, index });

/** A row of small pictures, of which one is selected. */
export function ThumbnailStrip({ items, selectedIndex, getKey, renderThumbnail, onSelect }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [listWidth, setListWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    // A right-to-left FlatList computes its offset from both widths.
    if (listWidth === 0 || contentWidth === 0) return;
    listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex, listWidth, contentWidth]);

  function renderItem({ item, index }) {
    const isSelected = index === selectedIndex;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={t('media.position', { position: index + 1, total: items.length })}
        className={`h-[52px] w-[52px] rounded-2xl border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-transparent'}`}
        onPress={() => onSelect(index)}
      >
        <View className="flex-1 items-center justify-center overflow-hidden rounded-xl bg-surface-variant">
          {renderThumbnail(item)}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" className="flex-1">
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        // The default window would render all of 50 thumbnails on each change.
        windowSize={3}
        data={items}
        extraData={selectedIndex}
        keyExtractor={getKey}
        getItemLayout={getItemLayout}
        renderItem={renderItem}
        onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
      />
    </View>
  );
}
