import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ReportBoundary } from '../../components/Report/ReportBoundary';
import { formatCount } from '../../components/Report/reportFormats';
import { ReportTable } from '../../components/Report/table/ReportTable';
import type { RowSummary } from '../../components/Report/table/types';
import {
  useTeacherUsage,
  useUsageSummary,
} from '../../hooks/queries/useReports';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useMembership } from '../../hooks/useSession';
import type { TeacherUsage } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { buildDashboardQuery, type DashboardFilters } from './filters';
import { UsageCharts } from './UsageCharts';
import { USAGE_METRICS, type UsageSort } from './usageMetrics';

interface UsageReportProps {
  filters: DashboardFilters;
  sort: UsageSort;
  onChangeSort: (sort: UsageSort) => void;
}

export function UsageReport({
  filters,
  sort,
  onChangeSort,
}: UsageReportProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const spansSchools = useMembership().schools.length > 1 && !filters.schoolId;
  const summaryQuery = useUsageSummary(buildDashboardQuery(filters));
  const teachersQuery = useTeacherUsage(buildDashboardQuery(filters), sort);

  const columns = USAGE_METRICS.map(metric => ({
    key: metric,
    label: t(`dashboard.usage.${metric}`),
    widthWeight: 1.2,
    getValue: (teacher: TeacherUsage) => teacher[metric],
    formatValue: formatCount,
  }));

  function summariseRow(teacher: TeacherUsage): RowSummary {
    return {
      key: teacher.id,
      name: teacher.name,
      leading: <Avatar name={teacher.name} />,
      subtitle: joinDetails(
        spansSchools && teacher.schoolName,
        teacher.status !== 'active' && t(`dashboard.usage.${teacher.status}`),
        teacher.lastActiveDate &&
          t('dashboard.usage.lastActive', {
            day: dates.formatRelativeDay(teacher.lastActiveDate),
          }),
      ),
    };
  }

  return (
    <ReportBoundary query={summaryQuery}>
      {summary => (
        <ReportTable
          title={t('dashboard.usage.teachers')}
          rows={teachersQuery.data ?? []}
          pagination={teachersQuery}
          columns={columns}
          sort={sort}
          onChangeSort={onChangeSort}
          summariseRow={summariseRow}
          emptyState={
            <QueryBoundary isCompact query={teachersQuery}>
              {() => (
                <EmptyState
                  isCompact
                  icon={UsersRound}
                  title={t('dashboard.usage.noTeachers')}
                  message={t(
                    filters.grade || filters.subject
                      ? 'dashboard.widenFilters'
                      : 'dashboard.usage.noTeachersMessage',
                  )}
                />
              )}
            </QueryBoundary>
          }
        >
          <UsageCharts summary={summary} />
        </ReportTable>
      )}
    </ReportBoundary>
  );
}
