import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { PerformanceStats } from '../../components/Report/PerformanceStats';
import { formatCount } from '../../components/Report/reportFormats';
import { StatCard } from '../../components/Report/StatCard';
import { TrendCard } from '../../components/Report/TrendCard';
import { Section } from '../../components/Section';
import type { StudentReport } from '../../services/api/schema';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import {
  describeMissedAssessments,
  describeRiskReasons,
} from './riskDescription';

export function StudentOverview({
  report,
}: {
  report: StudentReport;
}): ReactElement {
  const { t } = useTranslation();
  const { standing, summary, assignments } = report;
  return (
    <View style={styles.overview}>
      {standing.riskReasons.length > 0 && (
        <Banner
          tone="red"
          icon={TriangleAlert}
          message={t('insights.risk.banner', {
            reasons: joinDetails(
              ...describeRiskReasons(standing),
              describeMissedAssessments(standing),
            ),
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
      {assignments.length > 0 && <TrendCard summary={summary} />}
      <View style={styles.listTitle}>
        <Section title={t('insights.assignments')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  listTitle: { marginTop: spacing.md },
});
