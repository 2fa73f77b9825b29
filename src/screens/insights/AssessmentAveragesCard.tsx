import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRangeSelection } from '../../components/Report/dateRanges';
import { ExpandableList } from '../../components/Report/ExpandableList';
import { ExportButton } from '../../components/Report/ExportButton';
import { LabelledMeter } from '../../components/Report/Meter';
import { ReportCard } from '../../components/Report/ReportCard';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ClassReport } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { joinDetails } from '../../utils/format';

interface AssessmentAveragesCardProps {
  report: ClassReport;
  dateRange: DateRangeSelection;
}

export function AssessmentAveragesCard({
  report: { schoolClass, assessments, summary },
  dateRange,
}: AssessmentAveragesCardProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const title = t('insights.averageByAssessment');

  return (
    <ReportCard
      title={title}
      action={
        assessments.length > 0 && (
          <ExportButton
            isInCard
            route="/analytics/classes/{class_id}/assessments.csv"
            options={{ path: { class_id: schoolClass.id }, query: dateRange }}
            scopeName={schoolClass.name}
            tableName={title}
            dateRange={summary.dateRange}
          />
        )
      }
    >
      <ExpandableList collapsedCount={4} emptyMessage={t('reports.noResults')}>
        {assessments.map(assessment => (
          <LabelledMeter
            key={assessment.assessmentId}
            label={assessment.title}
            percent={assessment.averagePercent}
            tone={getSubjectTone(schoolClass.subject)}
            caption={joinDetails(
              dates.formatDate(assessment.startDate),
              t('insights.resultCount', { count: assessment.resultCount }),
            )}
          />
        ))}
      </ExpandableList>
    </ReportCard>
  );
}
