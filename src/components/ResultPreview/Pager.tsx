import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Size } from '@/engine/picture';

interface Props<Item> {
  items: Item[];
  index: number;
  onIndex(index: number): void;
  children: (item: Item) => ReactNode;
}

// A list that has come to rest can be a fraction of a point off its page.
const atRest = 1.5;

/** One item at a time, swiped sideways. */
export const Pager = <Item extends { id: string }>({
  items,
  index,
  onIndex,
  children,
}: Props<Item>): ReactNode => {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const { width, height } = size;
  const list = useRef<FlatList<Item>>(null);
  // The last page's offset. A quick swipe is past it before the index follows.
  const reached = useRef(0);

  useEffect(() => {
    const offset = index * width;
    if (Math.abs(reached.current - offset) <= atRest) return;
    reached.current = offset;
    list.current?.scrollToOffset({ offset, animated: false });
  }, [index, width]);

  const follow = (offset: number): void => {
    const page = Math.round(offset / width);
    if (!items[page] || Math.abs(offset - page * width) > atRest) return;
    reached.current = offset;
    if (page !== index) onIndex(page);
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <FlatList
        ref={list}
        testID="preview-pager"
        focusable
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index: place }) => (
          <View aria-hidden={place !== index} style={{ width, height }}>
            {Math.abs(place - index) <= 2 && children(item)}
          </View>
        )}
        getItemLayout={(_, place) => ({
          index: place,
          length: width,
          offset: place * width,
        })}
        initialNumToRender={2}
        windowSize={5}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
      />
    </View>
  );
};
