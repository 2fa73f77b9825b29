import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Panes } from '../../components/Panes';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { useAssignmentReport } from '../../hooks/queries/useAssignments';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { MainScreenProps } from '../../navigation/types';
import { ChangeDatesSheet } from '../assign/ChangeDatesSheet';
import { ClassDetailSkeleton } from '../classes/ClassDetailSkeleton';
import { StudentsSection } from '../classes/StudentsSection';
import { ActivitiesSection } from './ActivitiesSection';
import { SummarySection } from './SummarySection';

export function AssignmentReportScreen({
  route,
}: MainScreenProps<'AssignmentReport'>): ReactElement {
  const { t } = useTranslation();
  const reportQuery = useAssignmentReport(route.params.assignmentId);
  const datesSheet = useDisclosure();
  const { data } = reportQuery;

  return (
    <StackScreen
      title={data?.assignment.title ?? t('study.screenTitle')}
      subtitle={data?.schoolClass.name}
      mainAction={
        data && (
          <Button
            variant="secondary"
            icon={CalendarClock}
            label={t('assign.changeDates')}
            onPress={datesSheet.open}
          />
        )
      }
    >
      <ScreenScrollView>
        <QueryBoundary query={reportQuery} skeleton={<ClassDetailSkeleton />}>
          {report => (
            <Panes
              start={
                <>
                  <SummarySection report={report} />
                  <ActivitiesSection report={report} />
                </>
              }
              end={<StudentsSection completion={report} />}
            />
          )}
        </QueryBoundary>
      </ScreenScrollView>
      {data && datesSheet.isOpen && (
        <ChangeDatesSheet
          assignment={data.assignment}
          onClose={datesSheet.close}
        />
      )}
    </StackScreen>
  );
}
