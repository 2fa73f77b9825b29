import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/FilterBar';
import { FilterChip } from '../../components/FilterChip';
import { DateRangeFilter } from '../../components/Report/DateRangeFilter';
import { DEFAULT_DATE_RANGE } from '../../components/Report/dateRanges';
import { ExportButton } from '../../components/Report/ExportButton';
import { ReportBoundary } from '../../components/Report/ReportBoundary';
import { ScreenList, StackScreen } from '../../components/Screen';
import { useStudentReport } from '../../hooks/queries/useReports';
import type { MainScreenProps } from '../../navigation/types';
import { StudentAssignmentItem } from './StudentAssignmentItem';
import { StudentOverview } from './StudentOverview';

export function StudentReportScreen({
  route,
}: MainScreenProps<'StudentReport'>): ReactElement {
  const { t } = useTranslation();
  const { studentId, dateRange: initialRange = DEFAULT_DATE_RANGE } =
    route.params;
  const [classId, setClassId] = useState(route.params.classId);
  const [dateRange, setDateRange] = useState(initialRange);
  const query = { classId, ...dateRange };
  const reportQuery = useStudentReport(studentId, query);
  const { data } = reportQuery;
  // The title and the class filter use the initial report while another selection loads or fails.
  const { data: headerData = data } = useStudentReport(studentId, {
    classId: route.params.classId,
    ...initialRange,
  });

  return (
    <StackScreen
      title={
        headerData?.standing.student.displayName ?? t('common.roles.student')
      }
      actions={
        data && (
          <ExportButton
            route="/analytics/students/{student_id}/assignments.csv"
            options={{ path: { student_id: studentId }, query }}
            scopeName={data.standing.student.displayName}
            tableName={t('insights.assignments')}
            dateRange={data.summary.dateRange}
          />
        )
      }
      toolbar={
        <FilterBar>
          {headerData && (
            <FilterChip
              title={t('insights.class')}
              allLabel={t('insights.allClasses')}
              options={headerData.classes.map(({ id, name, term }) => ({
                value: id,
                label: name,
                description: term,
              }))}
              value={classId}
              onChange={setClassId}
            />
          )}
          <DateRangeFilter dateRange={dateRange} onChange={setDateRange} />
        </FilterBar>
      }
    >
      <ReportBoundary query={reportQuery}>
        {report => (
          <ScreenList
            header={<StudentOverview report={report} />}
            items={report.assignments}
            getKey={row => row.assignment.id}
            renderRow={row => <StudentAssignmentItem row={row} />}
            emptyState={
              <EmptyState
                isCompact
                icon={CalendarSearch}
                title={t('insights.noAssignments')}
                message={t('insights.noAssignmentsMessage')}
              />
            }
          />
        )}
      </ReportBoundary>
    </StackScreen>
  );
}
