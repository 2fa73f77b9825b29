import { useNavigation } from '@react-navigation/native';
import Table2 from 'lucide-react-native/icons/table-2';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { useLayout } from '../../hooks/useLayout';
import type { MainScreenProps } from '../../navigation/types';
import type { Gradebook } from '../../services/api/schema';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { GradebookBoundary } from './GradebookBoundary';
import { GradebookExportButton } from './GradebookExportButton';
import { GradingPanel } from './grading/GradingPanel';
import { GradeGrid } from './grid/GradeGrid';
import { ReleaseButton } from './ReleaseButton';
import { type CellSelection, findNextToGrade } from './selection';

const PANEL_WIDTH = 400;

interface LoadedGradebookProps {
  gradebook: Gradebook;
  initialAssessmentId: string | undefined;
}

function LoadedGradebook({
  gradebook,
  initialAssessmentId,
}: LoadedGradebookProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gutter, isTablet, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const [selection, setSelection] = useState<CellSelection>();
  // The first render can have a cached gradebook, without the latest submissions.
  const firstToGrade =
    !selection &&
    findNextToGrade(gradebook, { assessmentId: initialAssessmentId });
  if (firstToGrade) {
    setSelection(firstToGrade);
  }
  const { schoolClass, rows, columns } = gradebook;
  const classId = schoolClass.id;
  const hasCells = rows.length > 0 && columns.length > 0;
  const hasUnreleased = columns.some(
    column => column.releasableCount + column.heldCount > 0,
  );
  const hasFooter = hasUnreleased && !isTablet;

  const openCell = useCallback(
    (cell: CellSelection) =>
      isWide
        ? setSelection(cell)
        : navigation.navigate('Grading', { classId, ...cell }),
    [isWide, navigation, classId],
  );

  return (
    <StackScreen
      title={t('gradebook.title')}
      subtitle={joinDetails(
        schoolClass.name,
        t('gradebook.studentCount', {
          count: rows.filter(row => row.isEnrolled).length,
        }),
      )}
      actions={hasCells && <GradebookExportButton schoolClass={schoolClass} />}
      mainAction={hasUnreleased && <ReleaseButton gradebook={gradebook} />}
    >
      {hasCells ? (
        <View
          style={[
            styles.panes,
            {
              paddingHorizontal: gutter,
              paddingBottom: spacing.lg + (hasFooter ? 0 : insets.bottom),
            },
          ]}
        >
          <GradeGrid
            gradebook={gradebook}
            initialAssessmentId={initialAssessmentId}
            selection={isWide ? selection : undefined}
            onSelect={openCell}
          />
          {isWide && (
            <Card style={styles.panel}>
              <GradingPanel
                gradebook={gradebook}
                selection={selection}
                onSelect={setSelection}
              />
            </Card>
          )}
        </View>
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Table2}
            title={t(
              columns.length === 0
                ? 'gradebook.noAssessments'
                : 'gradebook.noStudents',
            )}
            message={t(
              columns.length === 0
                ? 'gradebook.noAssessmentsMessage'
                : 'gradebook.noStudentsMessage',
            )}
          >
            {columns.length === 0 && (
              <Button
                label={t('classes.detail.assignPlan')}
                onPress={() => navigation.navigate('ChoosePlan', { classId })}
              />
            )}
          </EmptyState>
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}

export function GradebookScreen({
  route: { params },
}: MainScreenProps<'Gradebook'>): ReactElement {
  return (
    <GradebookBoundary classId={params.classId}>
      {gradebook => (
        <LoadedGradebook
          gradebook={gradebook}
          initialAssessmentId={params.assessmentId}
        />
      )}
    </GradebookBoundary>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  panel: { width: PANEL_WIDTH, padding: 0, gap: 0, overflow: 'hidden' },
});
