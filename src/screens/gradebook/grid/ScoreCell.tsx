import i18next from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type {
  GradebookCell,
  GradebookColumn,
  MembershipName,
} from '../../../services/api/schema';
import { spacing, type Tone, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { formatScorePercent, getScoreTone } from '../../../utils/scores';
import type { CellSelection } from '../selection';
import { gridTextProps } from './useGridMetrics';

interface CellAppearance {
  label: string;
  note?: string;
  tone: Tone;
  isFilled: boolean;
}

function getStateAppearance({ state, percent }: GradebookCell): CellAppearance {
  const stateName = i18next.t(`gradebook.states.${state}`);
  switch (state) {
    case 'released':
      return {
        label: formatScorePercent(percent),
        tone: getScoreTone(percent),
        isFilled: true,
      };
    case 'graded':
      return {
        label: formatScorePercent(percent),
        note: stateName,
        tone: getScoreTone(percent),
        isFilled: false,
      };
    case 'submitted':
      return { label: stateName, tone: 'indigo', isFilled: true };
    case 'inProgress':
      return { label: stateName, tone: 'teal', isFilled: true };
    case 'missing':
      return { label: stateName, tone: 'neutral', isFilled: true };
    case 'notStarted':
    case 'notRequired':
      return { label: stateName, tone: 'neutral', isFilled: false };
  }
}

function getAppearance(cell: GradebookCell): CellAppearance {
  const appearance = getStateAppearance(cell);
  if (cell.hasUnseenAnswers) {
    return {
      label: i18next.t('gradebook.review'),
      note: i18next.t('assessments.late'),
      tone: 'indigo',
      isFilled: true,
    };
  }
  if (cell.isLate) {
    return { ...appearance, note: i18next.t('assessments.late') };
  }
  return cell.override && cell.percent === null
    ? { ...appearance, note: i18next.t('gradebook.extended') }
    : appearance;
}

interface ScoreCellProps {
  cell: GradebookCell;
  student: MembershipName;
  column: GradebookColumn;
  height: number;
  isSelected: boolean;
  onSelect: (selection: CellSelection) => void;
}

export const ScoreCell = memo(function ScoreCell({
  cell,
  student,
  column,
  height,
  isSelected,
  onSelect,
}: ScoreCellProps): ReactElement {
  const { colors, tones } = useTheme();
  const { label, note, tone, isFilled } = getAppearance(cell);
  return (
    <Touchable
      aria-label={joinDetails(student.displayName, column.title, label, note)}
      onPress={() =>
        onSelect({
          studentId: student.id,
          assessmentId: column.assessmentId,
          submissionId: cell.submissionId,
        })
      }
      style={[styles.cell, { height }]}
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
        {note ? (
          <Text
            {...gridTextProps}
            variant="badge"
            color="secondaryText"
            style={styles.note}
          >
            {note}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  unreleased: { borderWidth: 1, borderStyle: 'dashed' },
  selected: { borderWidth: 2, borderStyle: 'solid' },
  note: { marginTop: -2 },
});
