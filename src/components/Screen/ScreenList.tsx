import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { fetchNextPage, type Pagination } from '../../hooks/queries/pagination';
import { spacing, useTheme } from '../../theme';
import { ListCardCell } from '../ListCard/ListCardCell';
import { type ScrollOptions, useScrollProps } from './useScrollProps';

/** With FlatList's default of 21, a long list keeps some 200 rows mounted. */
const RENDERED_VIEWPORT_COUNT = 9;

export interface ScreenListProps<Item> extends ScrollOptions {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState?: ReactElement;
  header?: ReactElement;
  /** Pass false for rows that draw their own cards. */
  isCard?: boolean;
  /** An infinite query, whose next page is fetched near the end of the list. */
  pagination?: Pagination;
}

/** A virtualised list that looks like one card and fills the screen. */
export function ScreenList<Item>({
  items,
  getKey,
  renderRow,
  emptyState,
  header,
  isCard = true,
  pagination,
  ...scrollOptions
}: ScreenListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const scrollProps = useScrollProps(scrollOptions);

  return (
    <FlatList
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      automaticallyAdjustKeyboardInsets
      windowSize={RENDERED_VIEWPORT_COUNT}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        isCard ? (
          <ListCardCell index={index} rowCount={items.length}>
            {renderRow(item)}
          </ListCardCell>
        ) : (
          renderRow(item)
        )
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        pagination?.isFetchingNextPage ? (
          <ActivityIndicator
            color={colors.secondaryText}
            style={styles.spinner}
          />
        ) : null
      }
      onEndReached={() => fetchNextPage(pagination)}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  spinner: { margin: spacing.lg },
});
