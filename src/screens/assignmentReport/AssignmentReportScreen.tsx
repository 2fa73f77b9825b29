import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveButton } from '../../components/AdaptiveButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView, StackScreen } from '../../components/Screen';
import { useAssignmentReport } from '../../hooks/queries/useAssignments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import type { MainScreenProps } from '../../navigation/types';
import { ChangeDatesSheet } from '../assign/ChangeDatesSheet';
import { ClassDetailSkeleton } from '../classes/ClassDetailSkeleton';
import { StudentListLayout } from '../classes/StudentListLayout';
import { GradebookButton } from '../gradebook/GradebookButton';
import { ActivitiesSection } from './ActivitiesSection';
import { SummarySection } from './SummarySection';

export function AssignmentReportScreen({
  route,
}: MainScreenProps<'AssignmentReport'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const reportQuery = useAssignmentReport(route.params.assignmentId);
  const datesSheet = useDisclosure();
  const { data } = reportQuery;
  const assessment = data?.activities.find(({ type }) => type === 'assessment');

  return (
    <StackScreen
      title={data?.assignment.title ?? t('study.screenTitle')}
      subtitle={data?.schoolClass.name}
      actions={
        data && (
          <AdaptiveButton
            icon={CalendarClock}
            label={t('assign.changeDates')}
            isLabelVisible={isTablet}
            onPress={datesSheet.open}
          />
        )
      }
      mainAction={
        data &&
        assessment && (
          <GradebookButton
            classId={data.schoolClass.id}
            assessmentId={assessment.id}
          />
        )
      }
    >
      <QueryBoundary
        query={reportQuery}
        skeleton={<ClassDetailSkeleton />}
        renderFallback={renderInScrollView}
      >
        {report => (
          <StudentListLayout completion={report}>
            <SummarySection report={report} />
            <ActivitiesSection report={report} />
          </StudentListLayout>
        )}
      </QueryBoundary>
      {data && datesSheet.isOpen && (
        <ChangeDatesSheet
          assignment={data.assignment}
          onClose={datesSheet.close}
        />
      )}
    </StackScreen>
  );
}
