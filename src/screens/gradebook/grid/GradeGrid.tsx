import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { Card } from '../../../components/Card';
import { useScrollProps } from '../../../components/Screen/useScrollProps';
import type { Gradebook, GradebookColumn } from '../../../services/api/schema';
import type { CellSelection } from '../selection';
import { AverageColumn, NameColumn, RowBackgrounds } from './FixedColumns';
import { GridHeader } from './GridHeader';
import { ScoreColumn } from './ScoreColumn';
import { useGridMetrics } from './useGridMetrics';

interface GradeGridProps {
  gradebook: Gradebook;
  initialAssessmentId: string | undefined;
  selection: CellSelection | undefined;
  onSelect: (selection: CellSelection) => void;
}

/** The columns scroll sideways under a fixed header and beside fixed names. Only those near the viewport are mounted. */
export function GradeGrid({
  gradebook: { rows, columns },
  initialAssessmentId,
  selection,
  onSelect,
}: GradeGridProps): ReactElement {
  const [width, setWidth] = useState(0);
  const metrics = useGridMetrics(width, columns.length);
  const { refreshControl } = useScrollProps();
  const list = useRef<FlatList<GradebookColumn>>(null);
  const scrollX = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(event =>
    scrollX.set(event.contentOffset.x),
  );
  const initialIndex = columns.findIndex(
    ({ assessmentId }) => assessmentId === initialAssessmentId,
  );
  const isMeasured = width > 0;

  useEffect(() => {
    if (isMeasured && initialIndex > 0) {
      list.current?.scrollToIndex({
        index: initialIndex,
        viewPosition: 0.5,
        animated: false,
      });
    }
  }, [isMeasured, initialIndex]);

  return (
    <Card style={styles.card}>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <GridHeader columns={columns} metrics={metrics} scrollX={scrollX} />
      </View>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.body}
      >
        <RowBackgrounds
          rows={rows}
          metrics={metrics}
          selectedStudentId={selection?.studentId}
        />
        <NameColumn rows={rows} metrics={metrics} />
        <Animated.FlatList
          horizontal
          ref={list}
          data={columns}
          keyExtractor={column => column.assessmentId}
          getItemLayout={(_columns, index) => ({
            index,
            length: metrics.columnWidth,
            offset: index * metrics.columnWidth,
          })}
          initialNumToRender={4}
          maxToRenderPerBatch={1}
          windowSize={3}
          onScroll={trackScroll}
          renderItem={({ item, index }) => (
            <ScoreColumn
              rows={rows}
              column={item}
              columnIndex={index}
              metrics={metrics}
              selectedStudentId={
                selection?.assessmentId === item.assessmentId
                  ? selection.studentId
                  : undefined
              }
              onSelect={onSelect}
            />
          )}
        />
        {!metrics.isCompact && <AverageColumn rows={rows} metrics={metrics} />}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  body: { flexDirection: 'row' },
});
