import i18next from 'i18next';

import { joinDetails } from '../../utils/format';
import { sumPoints } from '../../utils/scores';

/** "8 questions · 20 points" */
export function summariseQuestions(questions: { points: number }[]): string {
  return joinDetails(
    i18next.t('assessments.questionCount', { count: questions.length }),
    i18next.t('assessments.points', {
      count: sumPoints(questions.map(({ points }) => points)),
    }),
  );
}
