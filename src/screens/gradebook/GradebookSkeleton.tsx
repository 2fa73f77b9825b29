import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/ListCard';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

const ROW_COUNT = 10;

export function GradebookSkeleton(): ReactElement {
  const columnCount = useLayout().isTablet ? 6 : 2;
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <View style={styles.cell}>
              <SkeletonBlock width="80%" />
            </View>
            {Array.from({ length: columnCount }, (_column, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                <SkeletonBlock height={spacing.xxl} />
              </View>
            ))}
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  cell: { flex: 1 },
});
