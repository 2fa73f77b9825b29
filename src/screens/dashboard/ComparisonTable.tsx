import { useNavigation } from '@react-navigation/native';
import School from 'lucide-react-native/icons/school';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ClassTile } from '../../components/ClassTile';
import { EmptyState } from '../../components/EmptyState';
import {
  describeCompletion,
  formatCount,
} from '../../components/Report/reportFormats';
import { buildPerformanceColumns } from '../../components/Report/table/performanceColumns';
import { ReportTable } from '../../components/Report/table/ReportTable';
import { sortRows } from '../../components/Report/table/sorting';
import type {
  RowSummary,
  TableColumn,
  TableSort,
} from '../../components/Report/table/types';
import { Tile } from '../../components/Tile';
import type {
  AtRiskCounts,
  Comparison,
  ComparisonRow,
} from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import type { DashboardFilters } from './filters';

/** The share of a row's students at risk above which its count is highlighted. */
const HIGH_RISK_SHARE = 0.2;

interface ComparisonTableProps {
  comparison: Comparison;
  atRisk: AtRiskCounts | undefined;
  filters: DashboardFilters;
  sort: TableSort;
  onChangeSort: (sort: TableSort) => void;
  children: ReactNode;
}

/** Schools or classes side by side. Each row opens its own report. */
export function ComparisonTable({
  comparison,
  atRisk,
  filters,
  sort,
  onChangeSort,
  children,
}: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const atRiskCounts = atRisk?.countsById ?? {};
  const atRiskSum = Object.values(atRiskCounts).reduce(
    (sum, count) => sum + count,
    0,
  );

  const columns: TableColumn<ComparisonRow>[] = [
    {
      key: 'studentCount',
      label: t('reports.students'),
      widthWeight: 1.3,
      getValue: row => row.studentCount,
      formatValue: formatCount,
    },
    ...buildPerformanceColumns(t),
    {
      key: 'atRiskCount',
      label: t('reports.atRisk'),
      widthWeight: 1.1,
      getValue: row => atRiskCounts[row.id] ?? null,
      formatValue: formatCount,
      renderCell: ({ id, studentCount }) => {
        const label = formatCount(atRiskCounts[id] ?? null);
        return (atRiskCounts[id] ?? 0) > studentCount * HIGH_RISK_SHARE ? (
          <Badge label={label} tone="red" icon={TriangleAlert} />
        ) : (
          <Badge label={label} />
        );
      },
    },
  ];

  function summariseRow({
    id,
    name,
    schoolClass,
    teachers,
    studentCount,
    performance,
  }: ComparisonRow): RowSummary {
    const atRiskCount = atRiskCounts[id] ?? 0;
    return {
      key: id,
      name,
      leading: schoolClass ? (
        <ClassTile schoolClass={schoolClass} />
      ) : (
        <Tile icon={School} />
      ),
      subtitle: joinDetails(
        teachers.map(teacher => teacher.displayName).join(', '),
        schoolClass?.term,
      ),
      compact: {
        details: joinDetails(
          sort.sortKey === 'studentCount' &&
            t('classes.studentCount', { count: studentCount }),
          describeCompletion(performance),
          atRiskCount > 0 && t('dashboard.atRiskCount', { count: atRiskCount }),
        ),
        averagePercent: performance.averagePercent,
      },
      onPress: () =>
        schoolClass
          ? navigation.navigate('ClassReport', {
              classId: id,
              dateRange: filters.dateRange,
            })
          : navigation.navigate('SchoolReport', {
              filters: { ...filters, schoolId: id },
            }),
    };
  }

  return (
    <ReportTable
      title={t(`dashboard.levels.${comparison.level}`)}
      rows={sortRows(comparison.rows, columns, sort, row => row.name)}
      columns={columns}
      sort={sort}
      onChangeSort={onChangeSort}
      summariseRow={summariseRow}
      footnote={
        atRiskSum > (atRisk?.count ?? 0) ? t('dashboard.atRiskNote') : undefined
      }
      emptyState={
        <EmptyState
          isCompact
          icon={School}
          title={t('dashboard.noClasses')}
          message={t(
            filters.grade || filters.subject
              ? 'dashboard.widenFilters'
              : 'dashboard.noClassesMessage',
          )}
        />
      }
    >
      {children}
    </ReportTable>
  );
}
