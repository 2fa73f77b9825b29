import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '../../components/Grid';
import {
  ScreenList,
  type ScreenListProps,
} from '../../components/Screen/ScreenList';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ReviseItem } from '../../services/api/schema';
import { spacing } from '../../theme';
import type { DateFormatter } from '../../utils/DateFormatter';
import { ReviseCard } from './ReviseCard';

const MIN_CARD_WIDTH = 320;

function groupByDate(
  items: ReviseItem[],
  dates: DateFormatter,
): [date: string, items: ReviseItem[]][] {
  const itemsByDate = new Map<string, ReviseItem[]>();
  for (const item of items) {
    const date = dates.parse(item.occurredAt).format('YYYY-MM-DD');
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  return [...itemsByDate];
}

function formatDateHeading(date: string, dates: DateFormatter): string {
  return dates.countDaysUntil(date) >= -1
    ? dates.formatRelativeDay(date)
    : dates.formatLongDate(date);
}

export function ReviseFeed({
  items,
  ...listProps
}: Pick<
  ScreenListProps<ReviseItem>,
  'items' | 'pagination' | 'emptyState'
>): ReactElement {
  const dates = useDateFormatter();
  return (
    <ScreenList
      {...listProps}
      isCard={false}
      items={groupByDate(items, dates)}
      getKey={([date]) => date}
      renderRow={([date, itemsOfDate]) => (
        <View style={styles.group}>
          <Text role="heading" variant="smallLabel" color="secondaryText">
            {formatDateHeading(date, dates)}
          </Text>
          <Grid minColumnWidth={MIN_CARD_WIDTH}>
            {itemsOfDate.map(item => (
              <ReviseCard key={item.id} item={item} />
            ))}
          </Grid>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, marginBottom: spacing.lg },
});
