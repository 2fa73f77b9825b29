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
  selection: CellSelection;
}

export function getCellKey({ studentId, assessmentId }: CellAddress): string {
  return `${studentId}:${assessmentId}`;
}

export function findCell(
  { rows, columns }: Gradebook,
  selection: CellSelection,
): LocatedCell | undefined {
  const row = rows.find(({ student }) => student.id === selection.studentId);
  const columnIndex = columns.findIndex(
    ({ assessmentId }) => assessmentId === selection.assessmentId,
  );
  const column = columns[columnIndex];
  const cell = row?.cells[columnIndex];
  if (!row || !column || !cell) {
    return undefined;
  }
  // The student may have started an attempt since the empty cell was selected.
  const submissionId = selection.submissionId ?? cell.submissionId;
  return { row, column, cell, selection: { ...selection, submissionId } };
}

/** Lists the cells that satisfy `predicate`, column by column. */
export function listCells(
  { rows, columns }: Gradebook,
  predicate: (cell: GradebookCell) => boolean,
): CellSelection[] {
  return columns.flatMap(({ assessmentId }, columnIndex) =>
    rows.flatMap(({ student, cells }) => {
      const cell = cells[columnIndex];
      return cell && predicate(cell)
        ? {
            studentId: student.id,
            assessmentId,
            submissionId: cell.submissionId,
          }
        : [];
    }),
  );
}

export function listCellsToGrade(gradebook: Gradebook): CellSelection[] {
  return listCells(
    gradebook,
    ({ state, hasUnseenAnswers = false }) =>
      state === 'submitted' || hasUnseenAnswers,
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
