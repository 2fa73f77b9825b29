import i18next from 'i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode } from '../../services/api/ApiError';
import type { ActivityDraft, PlanDraft } from './planDraft';

function listIncompleteQuestionNumbers(
  missingFields: Set<string>,
  activityId: string,
): number[] {
  const prefix = `activities.${activityId}.questions.`;
  const numbers = [...missingFields]
    .filter(field => field.startsWith(prefix))
    .map(field => parseInt(field.slice(prefix.length), 10) + 1);
  return [...new Set(numbers)];
}

function listActivityMessages(
  missingFields: Set<string>,
  { id, title, type }: ActivityDraft,
  index: number,
): (string | false)[] {
  const name = title.trim()
    ? `“${title}”`
    : i18next.t('planEditor.activityNumber', { number: index + 1 });
  return [
    missingFields.has(`activities.${id}.title`) &&
      i18next.t('planEditor.missing.activityTitle', { name }),
    missingFields.has(`activities.${id}.content`) &&
      i18next.t(`planEditor.missing.${type}`, { name }),
    ...listIncompleteQuestionNumbers(missingFields, id).map(number =>
      i18next.t('assessmentBuilder.missing.question', { name, number }),
    ),
  ];
}

/** Says why saving or publishing failed, with a line for each field that the server found missing. */
export function describePlanError(error: unknown, draft: PlanDraft): string {
  if (!hasErrorCode(error, 'plan_incomplete')) {
    return getErrorMessage(error);
  }
  const missingFields = new Set(error.fieldErrors.map(({ field }) => field));
  return [
    missingFields.has('title') && i18next.t('planEditor.missing.title'),
    missingFields.has('activities') &&
      i18next.t('planEditor.missing.activities'),
    ...draft.activities.flatMap((activity, index) =>
      listActivityMessages(missingFields, activity, index),
    ),
  ]
    .filter(Boolean)
    .join('\n');
}
