import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type {
  GradebookCell,
  GradebookColumn,
  MembershipName,
} from '../../../services/api/schema';
import { spacing, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import type { CellSelection } from '../selection';
import { getCellAppearance, listCellNotes } from './cellAppearance';
import { gridTextProps } from './useGridMetrics';

const MAX_PILL_WIDTH = 160;

interface ScoreCellProps {
  cell: GradebookCell;
  student: MembershipName;
  column: GradebookColumn;
  left: number;
  width: number;
  isSelected: boolean;
  isUnsaved: boolean;
  onSelect: (selection: CellSelection) => void;
}

export const ScoreCell = memo(function ScoreCell({
  cell,
  student,
  column,
  left,
  width,
  isSelected,
  isUnsaved,
  onSelect,
}: ScoreCellProps): ReactElement {
  const { colors, tones } = useTheme();
  const { label, tone, isFilled } = getCellAppearance(cell);
  const notes = listCellNotes(cell, isUnsaved);
  return (
    <Touchable
      aria-label={joinDetails(
        student.displayName,
        column.title,
        label,
        ...notes,
      )}
      accessibilityState={{ selected: isSelected }}
      onPress={() =>
        onSelect({
          studentId: student.id,
          assessmentId: column.assessmentId,
          submissionId: cell.submissionId,
        })
      }
      style={[styles.cell, { left, width }]}
    >
      <View
        style={[
          styles.pill,
          isFilled && { backgroundColor: tones[tone].background },
          cell.state === 'graded' && [
            styles.unreleased,
            { borderColor: tones[tone].foreground },
          ],
          isSelected && [styles.selected, { borderColor: colors.primary }],
        ]}
      >
        <Text {...gridTextProps} variant="smallLabel" tone={tone}>
          {label}
        </Text>
        {notes.length > 0 && (
          <Text
            {...gridTextProps}
            variant="badge"
            color="secondaryText"
            tone={isUnsaved ? 'amber' : undefined}
            style={styles.note}
          >
            {notes[0]}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    height: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  pill: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_PILL_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  unreleased: { borderWidth: 1, borderStyle: 'dashed' },
  selected: { borderWidth: 2, borderStyle: 'solid' },
  note: { marginTop: -2 },
});
