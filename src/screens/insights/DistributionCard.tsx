import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, type ChartCategory } from '../../components/Chart';
import { ReportCard } from '../../components/Report/ReportCard';
import { formatCount } from '../../components/Report/reportFormats';
import { Text } from '../../components/Text';
import type { ClassReport } from '../../services/api/schema';
import { getSubjectTone, useTheme } from '../../theme';
import { formatScorePercent } from '../../utils/scores';
import { AssessmentFilter } from './AssessmentFilter';

const RESULT_PRECISION = 0.1;

function buildBinCategories(binCount: number): ChartCategory[] {
  const binWidth = 100 / binCount;
  return Array.from({ length: binCount }, (_, index) => {
    const lowest = index * binWidth;
    const highest =
      index === binCount - 1 ? 100 : lowest + binWidth - RESULT_PRECISION;
    return {
      axisLabel: `${lowest}+`,
      description: `${formatScorePercent(lowest)} – ${formatScorePercent(highest)}`,
    };
  });
}

export function DistributionCard({
  report,
}: {
  report: ClassReport;
}): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [selectedId, setSelectedId] = useState<string>();
  const assessment = report.assessments.find(
    item => item.assessmentId === selectedId,
  );
  const { distribution } = assessment ?? report;

  return (
    <ReportCard title={t('insights.distribution')}>
      {report.assessments.length > 1 && (
        <AssessmentFilter
          assessments={report.assessments}
          allLabel={t('insights.allAssessments')}
          value={assessment?.assessmentId}
          onChange={setSelectedId}
        />
      )}
      <BarChart
        title={t('insights.distribution')}
        categories={buildBinCategories(distribution.length)}
        series={{
          name: t('insights.results'),
          color: tones[getSubjectTone(report.schoolClass.subject)].foreground,
          values: distribution,
        }}
        formatValue={formatCount}
        formatTick={formatCount}
        emptyMessage={t('reports.noResults')}
      />
      {distribution.length > 0 && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('insights.distributionAxis')}
        </Text>
      )}
    </ReportCard>
  );
}
