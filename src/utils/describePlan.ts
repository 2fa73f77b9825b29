import i18next from 'i18next';

import type { PlanSummary } from '../services/api/schema';
import { joinDetails } from './format';

export function getPlanTitle({ title }: Pick<PlanSummary, 'title'>): string {
  return title.trim() || i18next.t('plans.untitled');
}

/** "Maths · Grade 8" */
export function describeSubjectAndGrade({
  subject,
  grade,
}: Pick<PlanSummary, 'subject' | 'grade'>): string {
  return joinDetails(
    subject,
    grade && i18next.t('common.gradeName', { grade }),
  );
}
