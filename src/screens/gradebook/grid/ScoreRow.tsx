import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  GradebookColumn,
  GradebookRow,
} from '../../../services/api/schema';
import { type CellSelection, getCellKey } from '../selection';
import { ScoreCell } from './ScoreCell';
import type { IndexedItem } from './useGridAxis';
import type { GridMetrics } from './useGridMetrics';

interface ScoreRowProps {
  row: GradebookRow;
  columns: IndexedItem<GradebookColumn>[];
  top: number;
  metrics: GridMetrics;
  selectedAssessmentId: string | undefined;
  unsavedCellKeys: string[];
  onSelect: (selection: CellSelection) => void;
}

/** The part of a row that scrolls sideways. */
export const ScoreRow = memo(function ScoreRow({
  row: { student, cells },
  columns,
  top,
  metrics: { columnWidth, contentWidth, rowHeight },
  selectedAssessmentId,
  unsavedCellKeys,
  onSelect,
}: ScoreRowProps): ReactElement {
  return (
    <View style={[styles.row, { top, width: contentWidth, height: rowHeight }]}>
      {columns.map(({ item: column, index }) => {
        const { assessmentId } = column;
        const cell = cells[index];
        return (
          cell && (
            <ScoreCell
              key={assessmentId}
              cell={cell}
              student={student}
              column={column}
              left={index * columnWidth}
              width={columnWidth}
              isSelected={assessmentId === selectedAssessmentId}
              isUnsaved={unsavedCellKeys.includes(
                getCellKey({ studentId: student.id, assessmentId }),
              )}
              onSelect={onSelect}
            />
          )
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute' },
});
