import i18next from 'i18next';

import type { StudentStanding } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { formatScorePercent } from '../../utils/scores';

/** "Average 41.0% · 2 missed quizzes" */
export function describeRisk(standing: StudentStanding): string {
  const percentByReason = {
    lowAverage: standing.performance.averagePercent,
    lowCompletion: standing.dueCompletionPercent,
  };
  return joinDetails(
    ...standing.riskReasons.map(reason =>
      i18next.t(`insights.risk.${reason}`, {
        percent: formatScorePercent(percentByReason[reason]),
      }),
    ),
    standing.missedAssessmentCount > 0 &&
      i18next.t('insights.risk.missedCount', {
        count: standing.missedAssessmentCount,
      }),
  );
}
