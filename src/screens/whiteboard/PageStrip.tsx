import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  type PageSelectorProps,
  PageThumbnail,
} from '../../components/PageThumbnail';
import { whiteboardSizes } from '../../theme/whiteboard';

interface PageStripProps extends PageSelectorProps {
  /** The indexes of the pages to show. The default is every page. */
  visibleIndexes?: number[];
  /** Makes the thumbnails checkboxes. */
  checkedIndexes?: number[];
}

/** A row of thumbnails that keeps the one of `pageIndex` in view. */
export function PageStrip({
  pages,
  pageIndex,
  onSelectPage,
  visibleIndexes = [...pages.keys()],
  checkedIndexes,
}: PageStripProps): ReactElement {
  const list = useRef<FlatList<number>>(null);
  const itemIndex = visibleIndexes.indexOf(pageIndex);

  function scrollToSelection(): void {
    list.current?.scrollToOffset({
      offset: Math.max(0, itemIndex - 1) * whiteboardSizes.thumbnailWidth,
    });
  }

  useEffect(scrollToSelection, [itemIndex]);

  return (
    <FlatList
      ref={list}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={visibleIndexes}
      keyExtractor={index => String(index)}
      initialNumToRender={4}
      windowSize={3}
      onContentSizeChange={scrollToSelection}
      getItemLayout={(_items, index) => ({
        index,
        length: whiteboardSizes.thumbnailWidth,
        offset: index * whiteboardSizes.thumbnailWidth,
      })}
      renderItem={({ item: index }) => (
        <View style={styles.item}>
          <PageThumbnail
            role={checkedIndexes ? 'checkbox' : 'radio'}
            page={pages[index]}
            index={index}
            isSelected={(checkedIndexes ?? [pageIndex]).includes(index)}
            onPress={() => onSelectPage(index)}
          />
        </View>
      )}
      style={styles.list}
      contentContainerStyle={!checkedIndexes && styles.centred}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  item: { width: whiteboardSizes.thumbnailWidth },
});
