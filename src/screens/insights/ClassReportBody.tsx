import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClassReport } from '../../hooks/queries/useReports';
import { CardPair } from '../reports/CardPair';
import { ExportButton } from '../reports/ExportButton';
import { PerformanceStats } from '../reports/PerformanceStats';
import type { Period } from '../reports/periods';
import { ReportBoundary } from '../reports/ReportBoundary';
import { formatCount } from '../reports/reportFormats';
import { StatCard } from '../reports/StatCard';
import { TrendCard } from '../reports/TrendCard';
import { AssessmentAveragesCard } from './AssessmentAveragesCard';
import { AtRiskCard } from './AtRiskCard';
import { DistributionCard } from './DistributionCard';
import { QuestionAccuracyCard } from './QuestionAccuracyCard';
import { StudentTable } from './StudentTable';

interface ClassReportProps {
  classId: string;
  period: Period;
}

export function ClassReportBody({
  classId,
  period,
}: ClassReportProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportQuery = useClassReport(classId, period);

  function openStudent(studentId: string): void {
    navigation.navigate('StudentReport', { studentId, classId, period });
  }

  return (
    <ReportBoundary query={reportQuery}>
      {report => (
        <StudentTable students={report.students} onOpenStudent={openStudent}>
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
            start={<AssessmentAveragesCard report={report} period={period} />}
            end={<DistributionCard report={report} />}
          />
          <QuestionAccuracyCard assessments={report.assessments} />
        </StudentTable>
      )}
    </ReportBoundary>
  );
}

export function ClassExportButton({
  classId,
  period,
}: ClassReportProps): ReactNode {
  const { t } = useTranslation();
  const { data: report } = useClassReport(classId, period);
  return (
    report && (
      <ExportButton
        route="/analytics/classes/{class_id}/students.csv"
        options={{ path: { class_id: classId }, query: period }}
        scopeName={report.schoolClass.name}
        tableName={t('reports.students')}
        period={report.summary.period}
      />
    )
  );
}
