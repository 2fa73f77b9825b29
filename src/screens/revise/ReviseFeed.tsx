import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ScreenList,
  type ScreenListProps,
} from '../../components/Screen/ScreenList';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ReviseItem } from '../../services/api/schema';
import { spacing } from '../../theme';
import { ReviseCard } from './ReviseCard';
import { useColumnCount } from './useColumnCount';

interface ReviseFeedProps extends Pick<
  ScreenListProps<ReviseItem>,
  'items' | 'pagination' | 'emptyState'
> {
  search: string;
}

/** In one column a date heads its first card. Columns mix dates in a row, so each card has one. */
export function ReviseFeed({
  items,
  search,
  ...listProps
}: ReviseFeedProps): ReactElement {
  const dates = useDateFormatter();
  const columnCount = useColumnCount();
  const rowStartIndexes = [...items.keys()].filter(
    index => index % columnCount === 0,
  );

  function formatHeading({ occurredAt }: ReviseItem): string {
    return dates.countDaysUntil(occurredAt) >= -1
      ? dates.formatRelativeDay(occurredAt)
      : dates.formatLongDate(occurredAt);
  }

  function renderCell(index: number): ReactElement {
    const item = items[index];
    const previousItem = items[index - 1];
    if (!item) {
      return <View key={index} style={styles.cell} />;
    }
    const heading = formatHeading(item);
    const isNewDate = !previousItem || formatHeading(previousItem) !== heading;
    return (
      <View key={item.id} style={styles.cell}>
        {(isNewDate || columnCount > 1) && (
          <Text role="heading" variant="smallLabel" color="secondaryText">
            {heading}
          </Text>
        )}
        <ReviseCard item={item} search={search} />
      </View>
    );
  }

  return (
    <ScreenList
      {...listProps}
      isCard={false}
      items={rowStartIndexes}
      getKey={String}
      renderRow={startIndex => (
        <View style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) =>
            renderCell(startIndex + columnIndex),
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.lg },
  cell: { flex: 1, gap: spacing.md },
});
