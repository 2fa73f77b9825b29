import i18next from 'i18next';

import { joinDetails } from '../../utils/format';
import { sumPoints } from '../../utils/scores';
import type { QuestionDraft } from './assessmentDraft';

export function getAssessmentTitle({ title }: { title: string }): string {
  return title || i18next.t('common.activityTypes.assessment');
}

/** "Single choice · 2 points" */
export function describeQuestion({ type, points }: QuestionDraft): string {
  return joinDetails(
    i18next.t(`assessments.types.${type}`),
    i18next.t('assessments.points', { count: points }),
  );
}

/** "8 questions · 20 points" */
export function summariseQuestions(questions: { points: number }[]): string {
  return joinDetails(
    i18next.t('assessments.questionCount', { count: questions.length }),
    i18next.t('assessments.points', {
      count: sumPoints(questions.map(({ points }) => points)),
    }),
  );
}
