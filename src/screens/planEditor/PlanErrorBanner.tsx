import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { hasErrorCode } from '../../services/api/ApiError';
import type { PlanDraft } from './planDraft';

interface PlanErrorBannerProps {
  error: unknown;
  draft: PlanDraft;
}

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

/** Says why saving or publishing failed, naming everything that the server found missing. */
export function PlanErrorBanner({
  error,
  draft,
}: PlanErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  if (!hasErrorCode(error, 'plan_incomplete')) {
    return <ErrorBanner error={error} />;
  }
  const missingFields = new Set(error.fieldErrors.map(({ field }) => field));
  const problems = [
    missingFields.has('title') && t('planEditor.missing.title'),
    missingFields.has('activities') && t('planEditor.missing.activities'),
    ...draft.activities.flatMap(({ id, title, type }, index) => {
      const name = title
        ? `“${title}”`
        : t('planEditor.activityNumber', { number: index + 1 });
      return [
        missingFields.has(`activities.${id}.title`) &&
          t('planEditor.missing.activityTitle', { name }),
        missingFields.has(`activities.${id}.content`) &&
          t(`planEditor.missing.${type}`, { name }),
        ...listIncompleteQuestionNumbers(missingFields, id).map(number =>
          t('assessmentBuilder.missing.question', { name, number }),
        ),
      ];
    }),
  ];
  return (
    <ScrollView style={{ maxHeight: height / 4 }}>
      <Banner message={problems.filter(Boolean).join('\n')} />
    </ScrollView>
  );
}
