import type {
  Gradebook,
  GradebookCell,
  GradebookColumn,
  GradebookRow,
} from '../../services/api/schema';

interface CellAddress {
  studentId: string;
  assessmentId: string;
}

/** A cell of the grid, and the attempt of it that is open. */
export interface CellSelection extends CellAddress {
  submissionId: string | null;
}

export interface LocatedCell {
  row: GradebookRow;
  column: GradebookColumn;
  cell: GradebookCell;
}

export function getCellKey({ studentId, assessmentId }: CellAddress): string {
  return `${studentId}:${assessmentId}`;
}

export function findCell(
  { rows, columns }: Gradebook,
  address: CellAddress,
): LocatedCell | undefined {
  const row = rows.find(({ student }) => student.id === address.studentId);
  const columnIndex = columns.findIndex(
    ({ assessmentId }) => assessmentId === address.assessmentId,
  );
  const column = columns[columnIndex];
  const cell = row?.cells[columnIndex];
  return row && column && cell && { row, column, cell };
}

/** Lists the cells that wait for the teacher, column by column. */
export function listCellsToGrade({
  rows,
  columns,
}: Gradebook): CellSelection[] {
  return columns.flatMap(({ assessmentId }, columnIndex) =>
    rows.flatMap(({ student, cells }) => {
      const cell = cells[columnIndex];
      return cell?.state === 'submitted' || cell?.hasUnseenAnswers
        ? [
            {
              studentId: student.id,
              assessmentId,
              submissionId: cell.submissionId,
            },
          ]
        : [];
    }),
  );
}

/** Returns the next cell to grade: further down the column, then from its top, then in another. */
export function findNextToGrade(
  gradebook: Gradebook,
  current: Partial<CellSelection>,
): CellSelection | undefined {
  const studentIds = gradebook.rows.map(({ student }) => student.id);
  const currentRowIndex = studentIds.findIndex(id => id === current.studentId);
  const others = listCellsToGrade(gradebook).filter(
    ({ submissionId }) => submissionId !== current.submissionId,
  );
  const inColumn = others.filter(
    ({ assessmentId }) => assessmentId === current.assessmentId,
  );
  return (
    inColumn.find(
      ({ studentId }) => studentIds.indexOf(studentId) > currentRowIndex,
    ) ??
    inColumn[0] ??
    others[0]
  );
}
