import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Card } from '../../../components/Card';
import { useScrollProps } from '../../../components/Screen/useScrollProps';
import type { Gradebook } from '../../../services/api/schema';
import { useTheme } from '../../../theme';
import { useUnsavedCellKeys } from '../grading/useGradeDraft';
import type { CellSelection } from '../selection';
import { GridHeader } from './GridHeader';
import { ScoreRow } from './ScoreRow';
import { StudentRow } from './StudentRow';
import { useGridAxis } from './useGridAxis';
import { useGridMetrics } from './useGridMetrics';

interface GradeGridProps {
  gradebook: Gradebook;
  /** Is kept in view. Without `studentId` it is a column, and nothing is highlighted. */
  selection: Partial<CellSelection>;
  onSelect: (selection: CellSelection) => void;
}

/** The cells scroll sideways over the students' rows, under a header that follows them. */
export function GradeGrid({
  gradebook: { rows, columns },
  selection,
  onSelect,
}: GradeGridProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const metrics = useGridMetrics(width, columns.length);
  const { refreshControl } = useScrollProps();
  const unsavedCellKeys = useUnsavedCellKeys();
  const selectedRowIndex = rows.findIndex(
    ({ student }) => student.id === selection.studentId,
  );
  const selectedColumnIndex = columns.findIndex(
    ({ assessmentId }) => assessmentId === selection.assessmentId,
  );
  const rowAxis = useGridAxis({
    axis: 'y',
    items: rows,
    itemSize: metrics.rowHeight,
    revealedIndex: selectedRowIndex,
  });
  const columnAxis = useGridAxis({
    axis: 'x',
    items: columns,
    itemSize: metrics.columnWidth,
    revealedIndex: selectedColumnIndex,
  });

  return (
    <Card style={styles.card}>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <GridHeader
          columns={columnAxis.mountedItems}
          metrics={metrics}
          scrollX={columnAxis.scrollOffset}
        />
      </View>
      <Animated.ScrollView
        {...rowAxis.scrollProps}
        refreshControl={refreshControl}
      >
        {rowAxis.mountedItems.map(({ item: row, index }) => (
          <StudentRow
            key={row.student.id}
            row={row}
            top={index * metrics.rowHeight}
            metrics={metrics}
            isSelected={index === selectedRowIndex}
          />
        ))}
        <Animated.ScrollView
          {...columnAxis.scrollProps}
          snapToInterval={metrics.columnWidth}
          style={{
            marginLeft: metrics.nameWidth,
            marginRight: metrics.averageWidth,
          }}
          contentContainerStyle={{
            width: metrics.contentWidth,
            height: rows.length * metrics.rowHeight,
          }}
        >
          {rowAxis.mountedItems.map(({ item: row, index }) => (
            <ScoreRow
              key={row.student.id}
              row={row}
              columns={columnAxis.mountedItems}
              top={index * metrics.rowHeight}
              metrics={metrics}
              selectedAssessmentId={
                index === selectedRowIndex ? selection.assessmentId : undefined
              }
              unsavedCellKeys={unsavedCellKeys}
              onSelect={onSelect}
            />
          ))}
        </Animated.ScrollView>
      </Animated.ScrollView>
      {metrics.hasOverflow && (
        <View
          style={[
            styles.dividers,
            {
              left: metrics.nameWidth - 1,
              right: metrics.averageWidth - 1,
              borderColor: colors.border,
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  dividers: {
    position: 'absolute',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    pointerEvents: 'none',
  },
});
