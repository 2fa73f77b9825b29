import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { GradebookColumn } from '../../../services/api/schema';
import { spacing, useTheme } from '../../../theme';
import { ColumnSheet } from './ColumnSheet';
import type { IndexedItem } from './useGridAxis';
import { type GridMetrics, gridTextProps } from './useGridMetrics';

interface GridHeaderProps {
  columns: IndexedItem<GradebookColumn>[];
  metrics: GridMetrics;
  scrollX: SharedValue<number>;
}

export const GridHeader = memo(function GridHeader({
  columns,
  metrics,
  scrollX,
}: GridHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [openedColumn, setOpenedColumn] = useState<GradebookColumn>();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));
  const textProps = {
    ...gridTextProps,
    variant: 'badge',
    color: 'secondaryText',
  } as const;
  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      <Text
        {...textProps}
        style={[styles.student, { width: metrics.nameWidth }]}
      >
        {t('gradebook.student')}
      </Text>
      <View style={styles.viewport}>
        <Animated.View
          style={[
            { width: metrics.contentWidth, height: metrics.rowHeight },
            scrollStyle,
          ]}
        >
          {columns.map(({ item: column, index }) => (
            <Touchable
              key={column.assessmentId}
              onPress={() => setOpenedColumn(column)}
              style={[
                styles.title,
                {
                  left: index * metrics.columnWidth,
                  width: metrics.columnWidth,
                  height: metrics.rowHeight,
                },
              ]}
            >
              <Text
                {...textProps}
                color="text"
                align="center"
                numberOfLines={2}
              >
                {column.title}
              </Text>
            </Touchable>
          ))}
        </Animated.View>
      </View>
      {!metrics.isCompact && (
        <Text
          {...textProps}
          align="right"
          style={[styles.average, { width: metrics.averageWidth }]}
        >
          {t('gradebook.average')}
        </Text>
      )}
      {openedColumn && (
        <ColumnSheet
          column={openedColumn}
          onClose={() => setOpenedColumn(undefined)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  student: { paddingLeft: spacing.md },
  viewport: { flex: 1, overflow: 'hidden' },
  title: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  average: { paddingRight: spacing.lg },
});
