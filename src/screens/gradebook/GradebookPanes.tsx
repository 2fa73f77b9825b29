import { useNavigation } from '@react-navigation/native';
import { type ReactElement, use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { BottomInsetContext } from '../../components/Screen/BottomInsetContext';
import { useLayout } from '../../hooks/useLayout';
import type { Gradebook } from '../../services/api/schema';
import { spacing } from '../../theme';
import { GradingPanel } from './grading/GradingPanel';
import { NoSelection } from './grading/NoSelection';
import { OverrideSheet } from './grading/OverrideSheet';
import { GradeGrid } from './grid/GradeGrid';
import {
  type CellSelection,
  findCell,
  findNextToGrade,
  type LocatedCell,
} from './selection';

const PANEL_WIDTH = 400;

interface GradebookPanesProps {
  gradebook: Gradebook;
  initialAssessmentId: string | undefined;
}

/** The grid and, in a wide window, the selected cell's grading panel beside it. */
export function GradebookPanes({
  gradebook,
  initialAssessmentId,
}: GradebookPanesProps): ReactElement {
  const navigation = useNavigation();
  const { gutter, isWide } = useLayout();
  const bottomInset = use(BottomInsetContext);
  const [selection, setSelection] = useState<CellSelection>();
  const [overriddenCell, setOverriddenCell] = useState<LocatedCell>();
  const located = selection && findCell(gradebook, selection);
  const classId = gradebook.schoolClass.id;
  const initialColumn = { assessmentId: initialAssessmentId };
  // The first render can have a cached gradebook, without the latest submissions.
  const firstToGrade =
    isWide && !selection && findNextToGrade(gradebook, initialColumn);
  if (firstToGrade) {
    setSelection(firstToGrade);
  }

  const openCell = useCallback(
    (cell: CellSelection) =>
      isWide
        ? setSelection(cell)
        : navigation.navigate('Grading', { classId, ...cell }),
    [isWide, navigation, classId],
  );

  return (
    <>
      <View
        style={[
          styles.panes,
          {
            paddingHorizontal: gutter,
            paddingBottom: spacing.lg + bottomInset,
          },
        ]}
      >
        <GradeGrid
          gradebook={gradebook}
          selection={isWide && selection ? selection : initialColumn}
          onSelect={openCell}
        />
        {isWide && (
          <Card style={styles.panel}>
            {located ? (
              <GradingPanel
                gradebook={gradebook}
                located={located}
                onSelect={setSelection}
                onOverride={() => setOverriddenCell(located)}
              />
            ) : (
              <NoSelection />
            )}
          </Card>
        )}
      </View>
      {overriddenCell && (
        <OverrideSheet
          located={overriddenCell}
          onClose={() => setOverriddenCell(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  panel: { width: PANEL_WIDTH, padding: 0, gap: 0, overflow: 'hidden' },
});
