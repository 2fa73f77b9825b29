import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type {
  GradebookColumn,
  GradebookRow,
} from '../../../services/api/schema';
import type { CellSelection } from '../selection';
import { ScoreCell } from './ScoreCell';
import type { GridMetrics } from './useGridMetrics';

interface ScoreColumnProps {
  rows: GradebookRow[];
  column: GradebookColumn;
  columnIndex: number;
  metrics: GridMetrics;
  selectedStudentId: string | undefined;
  onSelect: (selection: CellSelection) => void;
}

export const ScoreColumn = memo(function ScoreColumn({
  rows,
  column,
  columnIndex,
  metrics,
  selectedStudentId,
  onSelect,
}: ScoreColumnProps): ReactElement {
  return (
    <View style={{ width: metrics.columnWidth }}>
      {rows.map(({ student, cells }) => {
        const cell = cells[columnIndex];
        return (
          cell && (
            <ScoreCell
              key={student.id}
              cell={cell}
              student={student}
              column={column}
              height={metrics.rowHeight}
              isSelected={student.id === selectedStudentId}
              onSelect={onSelect}
            />
          )
        );
      })}
    </View>
  );
});
