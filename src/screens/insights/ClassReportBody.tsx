import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardPair } from '../../components/Report/CardPair';
import type { DateRangeSelection } from '../../components/Report/dateRanges';
import { PerformanceCards } from '../../components/Report/PerformanceCards';
import { PerformanceStats } from '../../components/Report/PerformanceStats';
import { ReportBoundary } from '../../components/Report/ReportBoundary';
import { formatCount } from '../../components/Report/reportFormats';
import { StatCard } from '../../components/Report/StatCard';
import { SORT_BY_NAME } from '../../components/Report/table/sorting';
import type { TableSort } from '../../components/Report/table/types';
import { TrendCard } from '../../components/Report/TrendCard';
import { useClassReport } from '../../hooks/queries/useReports';
import { AssessmentAveragesCard } from './AssessmentAveragesCard';
import { AtRiskCard } from './AtRiskCard';
import { DistributionCard } from './DistributionCard';
import { QuestionAccuracyCard } from './QuestionAccuracyCard';
import { StudentTable } from './StudentTable';

interface ClassReportBodyProps {
  classId: string;
  dateRange: DateRangeSelection;
}

export function ClassReportBody({
  classId,
  dateRange,
}: ClassReportBodyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sort, setSort] = useState<TableSort>(SORT_BY_NAME);
  const reportQuery = useClassReport(classId, dateRange);

  function openStudent(studentId: string): void {
    navigation.navigate('StudentReport', { studentId, classId, dateRange });
  }

  return (
    <ReportBoundary key={classId} query={reportQuery}>
      {report => (
        <StudentTable
          students={report.students}
          sort={sort}
          onChangeSort={setSort}
          onOpenStudent={openStudent}
        >
          <PerformanceStats summary={report.summary}>
            <StatCard
              isLowerBetter
              label={t('reports.studentsAtRisk')}
              value={formatCount(report.atRisk.count)}
              change={report.atRisk.change}
            />
            <StatCard
              label={t('reports.students')}
              value={formatCount(report.studentCount)}
            />
          </PerformanceStats>
          <PerformanceCards summary={report.summary}>
            <CardPair
              start={
                <AtRiskCard
                  students={report.students}
                  onOpenStudent={openStudent}
                />
              }
              end={<TrendCard summary={report.summary} />}
            />
            <CardPair
              start={
                <AssessmentAveragesCard report={report} dateRange={dateRange} />
              }
              end={<DistributionCard report={report} />}
            />
            <QuestionAccuracyCard assessments={report.assessments} />
          </PerformanceCards>
        </StudentTable>
      )}
    </ReportBoundary>
  );
}
