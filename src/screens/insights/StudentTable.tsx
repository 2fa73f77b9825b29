import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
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
import type { ClassStudentStanding } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { describeMissedAssessments } from './riskDescription';

interface StudentTableProps {
  students: ClassStudentStanding[];
  onOpenStudent: (studentId: string) => void;
  sort: TableSort;
  onChangeSort: (sort: TableSort) => void;
  children: ReactNode;
}

export function StudentTable({
  students,
  onOpenStudent,
  sort,
  onChangeSort,
  children,
}: StudentTableProps): ReactElement {
  const { t } = useTranslation();
  const columns: TableColumn<ClassStudentStanding>[] = [
    ...buildPerformanceColumns(t),
    {
      key: 'missedAssessmentCount',
      label: t('insights.missedAssessments'),
      widthWeight: 1.3,
      getValue: standing => standing.missedAssessmentCount,
      formatValue: formatCount,
    },
  ];

  function summariseRow(standing: ClassStudentStanding): RowSummary {
    const { student, performance, riskReasons, isEnrolled } = standing;
    const isAtRisk = riskReasons.length > 0;
    return {
      key: student.id,
      name: student.displayName,
      leading: <Avatar name={student.displayName} />,
      subtitle: joinDetails(
        isAtRisk && t('reports.atRisk'),
        !isEnrolled && t('insights.leftClass'),
      ),
      subtitleTone: isAtRisk ? 'red' : undefined,
      compact: {
        details: joinDetails(
          describeCompletion(performance),
          describeMissedAssessments(standing),
        ),
        averagePercent: performance.averagePercent,
      },
      onPress: () => onOpenStudent(student.id),
    };
  }

  return (
    <ReportTable
      title={t('reports.students')}
      rows={sortRows(
        students,
        columns,
        sort,
        ({ student }) => student.displayName,
      )}
      columns={columns}
      sort={sort}
      onChangeSort={onChangeSort}
      summariseRow={summariseRow}
      emptyState={
        <EmptyState
          isCompact
          icon={UsersRound}
          title={t('insights.noStudents')}
          message={t('insights.noStudentsMessage')}
        />
      }
    >
      {children}
    </ReportTable>
  );
}
