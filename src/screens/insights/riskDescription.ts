import i18next from 'i18next';

import type { StudentStanding } from '../../services/api/schema';
import { formatScorePercent } from '../../utils/scores';

/** ["Average 41.0%", "45.0% of due homework done"] */
export function describeRiskReasons(standing: StudentStanding): string[] {
  const percentByReason = {
    lowAverage: standing.performance.averagePercent,
    lowCompletion: standing.dueCompletionPercent,
  };
  return standing.riskReasons.map(reason =>
    i18next.t(`insights.risk.${reason}`, {
      percent: formatScorePercent(percentByReason[reason]),
    }),
  );
}

/** Returns an empty string if `missedAssessmentCount` is 0. */
export function describeMissedAssessments({
  missedAssessmentCount: count,
}: StudentStanding): string {
  return count > 0 ? i18next.t('insights.risk.missedCount', { count }) : '';
}
