import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  type PageSelectorProps,
  PageThumbnail,
} from '../../components/PageThumbnail';
import { whiteboardSizes } from '../../theme/whiteboard';

/** A row of thumbnails that keeps the selected one in view. */
export function PageStrip({
  pages,
  pageIndex,
  onSelectPage,
}: PageSelectorProps): ReactElement {
  const list = useRef<FlatList>(null);

  function scrollToSelection(): void {
    list.current?.scrollToOffset({
      offset: Math.max(0, pageIndex - 1) * whiteboardSizes.thumbnailWidth,
    });
  }

  useEffect(scrollToSelection, [pageIndex]);

  return (
    <FlatList
      ref={list}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={pages}
      keyExtractor={(_page, index) => String(index)}
      initialNumToRender={4}
      windowSize={3}
      onContentSizeChange={scrollToSelection}
      getItemLayout={(_pages, index) => ({
        index,
        length: whiteboardSizes.thumbnailWidth,
        offset: index * whiteboardSizes.thumbnailWidth,
      })}
      renderItem={({ index }) => (
        <View style={styles.item}>
          <PageThumbnail
            page={pages[index]}
            index={index}
            isSelected={index === pageIndex}
            onPress={() => onSelectPage(index)}
          />
        </View>
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center' },
  item: { width: whiteboardSizes.thumbnailWidth },
});
