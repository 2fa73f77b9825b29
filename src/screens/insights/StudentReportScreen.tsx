import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/FilterBar';
import { FilterChip } from '../../components/FilterChip';
import { ExportButton } from '../../components/Report/ExportButton';
import { PerformanceStats } from '../../components/Report/PerformanceStats';
import { DateRangeFilter } from '../../components/Report/DateRangeFilter';
import { DEFAULT_DATE_RANGE } from '../../components/Report/dateRanges';
import { ReportBoundary } from '../../components/Report/ReportBoundary';
import { formatCount } from '../../components/Report/reportFormats';
import { StatCard } from '../../components/Report/StatCard';
import { TrendCard } from '../../components/Report/TrendCard';
import { ScreenList, StackScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useStudentReport } from '../../hooks/queries/useReports';
import type { MainScreenProps } from '../../navigation/types';
import type { StudentReport } from '../../services/api/schema';
import { spacing } from '../../theme';
import { describeRisk } from './riskDescription';
import { StudentAssignmentItem } from './StudentAssignmentItem';

export function StudentReportScreen({
  route,
}: MainScreenProps<'StudentReport'>): ReactElement {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const [classId, setClassId] = useState(route.params.classId);
  const [dateRange, setPeriod] = useState(
    route.params.dateRange ?? DEFAULT_DATE_RANGE,
  );
  const query = { classId, ...dateRange };
  const reportQuery = useStudentReport(studentId, query);
  const { data } = reportQuery;

  return (
    <StackScreen
      title={data?.standing.student.displayName ?? t('common.roles.student')}
      actions={
        data && (
          <ExportButton
            route="/analytics/students/{student_id}/assignments.csv"
            options={{ path: { student_id: studentId }, query }}
            scopeName={data.standing.student.displayName}
            tableName={t('insights.assignments')}
            dateRange={data.summary.period}
          />
        )
      }
      toolbar={
        <FilterBar>
          {data && (
            <FilterChip
              title={t('insights.class')}
              allLabel={t('insights.allClasses')}
              options={data.classes.map(({ id, name, term }) => ({
                value: id,
                label: name,
                description: term,
              }))}
              value={classId}
              onChange={setClassId}
            />
          )}
          <DateRangeFilter dateRange={dateRange} onChange={setPeriod} />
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

function StudentOverview({ report }: { report: StudentReport }): ReactElement {
  const { t } = useTranslation();
  const { standing, summary, assignments } = report;
  return (
    <View style={styles.overview}>
      {standing.riskReasons.length > 0 && (
        <Banner
          tone="amber"
          icon={TriangleAlert}
          message={t('insights.risk.banner', {
            reasons: describeRisk(standing),
          })}
        />
      )}
      <PerformanceStats summary={summary}>
        <StatCard
          label={t('insights.results')}
          value={formatCount(assignments.flatMap(row => row.results).length)}
        />
        <StatCard
          label={t('insights.missedAssessments')}
          value={formatCount(standing.missedAssessmentCount)}
        />
      </PerformanceStats>
      <TrendCard summary={summary} />
      <Section title={t('insights.assignments')} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
