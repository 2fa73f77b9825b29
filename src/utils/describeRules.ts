import i18next from 'i18next';

import type { AssessmentSettings } from '../services/api/schema';
import { joinDetails } from './format';

/** "10 min · 2 attempts" */
export function describeRules({
  timeLimitMin,
  attemptsAllowed,
}: Pick<AssessmentSettings, 'timeLimitMin' | 'attemptsAllowed'>): string {
  return joinDetails(
    timeLimitMin === null
      ? i18next.t('assessments.rules.untimed')
      : i18next.t('common.minutes', { count: timeLimitMin }),
    i18next.t('assessments.rules.attempts', { count: attemptsAllowed }),
  );
}
