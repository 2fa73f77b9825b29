import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Table2 from 'lucide-react-native/icons/table-2';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { useExportGradebook } from '../../hooks/queries/useGradebook';
import { useLayout } from '../../hooks/useLayout';
import type { MainScreenProps } from '../../navigation/types';
import type { ClassSummary, Gradebook } from '../../services/api/schema';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { GradebookBoundary } from './GradebookBoundary';
import { GradingPanel } from './grading/GradingPanel';
import { GradeGrid } from './grid/GradeGrid';
import { ReleaseButton } from './ReleaseButton';
import { type CellSelection, findNextToGrade } from './selection';

const PANEL_WIDTH = 400;
/** A narrower window opens a submission as a screen of its own. */
const MIN_SPLIT_WINDOW_WIDTH = 960;

interface LoadedGradebookProps {
  gradebook: Gradebook;
  initialAssessmentId: string | undefined;
}

function ExportButton({
  schoolClass,
}: {
  schoolClass: ClassSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { mutate, isPending } = useExportGradebook(schoolClass.id);
  const props = {
    icon: Share,
    label: t('gradebook.export'),
    onPress: () => mutate(`${t('gradebook.title')} ${schoolClass.name}.csv`),
  };
  return isTablet ? (
    <Button {...props} variant="secondary" isBusy={isPending} />
  ) : (
    <IconButton {...props} isDisabled={isPending} />
  );
}

function LoadedGradebook({
  gradebook,
  initialAssessmentId,
}: LoadedGradebookProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gutter, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isSplit = useWindowDimensions().width >= MIN_SPLIT_WINDOW_WIDTH;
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
      isSplit
        ? setSelection(cell)
        : navigation.navigate('Grading', { classId, ...cell }),
    [isSplit, navigation, classId],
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
      actions={hasCells && <ExportButton schoolClass={schoolClass} />}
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
            selection={isSplit ? selection : undefined}
            onSelect={openCell}
          />
          {/* Hidden and not unmounted, so that rotating the tablet keeps unsaved grades. */}
          <Card style={[styles.panel, !isSplit && styles.hidden]}>
            <GradingPanel
              gradebook={gradebook}
              selection={isSplit ? selection : undefined}
              onSelect={setSelection}
            />
          </Card>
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
  hidden: { display: 'none' },
});
