import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UploadProgress } from '../../components/MediaField/UploadProgress';
import { PhaseBadge } from '../../components/PhaseBadge';
import { Text } from '../../components/Text';
import { useAssessment } from '../../hooks/queries/useAssessments';
import { spacing } from '../../theme';
import { formatDuration, joinDetails } from '../../utils/format';
import { isAssessmentComplete } from '../assessmentBuilder/questionErrors';
import { type ActivityDraft, hasActivityContent } from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

interface ActivityRowDetailsProps {
  editor: PlanEditorState;
  activity: ActivityDraft;
  hasPhaseBadge: boolean;
}

/** The lines under an activity's title: what it contains, its upload, and what it still needs. */
export function ActivityRowDetails({
  editor,
  activity,
  hasPhaseBadge,
}: ActivityRowDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { id, type } = activity;
  const { data: assessment } = useAssessment(id, {
    isEnabled: type === 'assessment' && editor.isActivitySaved(id),
  });
  const upload = editor.uploads[id];
  const durationSec = assessment
    ? 60 * (assessment.timeLimitMin ?? 0)
    : activity.durationSec;
  const summary = joinDetails(
    t(`common.activityTypes.${type}`),
    activity.media?.kind === 'pdf' && t('planEditor.pdf'),
    assessment &&
      t('assessments.questionCount', { count: assessment.questions.length }),
    durationSec ? formatDuration(durationSec) : null,
  );
  const isComplete =
    activity.title.trim() !== '' &&
    (assessment
      ? isAssessmentComplete(assessment)
      : hasActivityContent(activity));
  const warning = joinDetails(
    !upload && !isComplete && t('planEditor.incomplete'),
    editor.unpublishedActivities.includes(activity) &&
      t('planEditor.unpublished'),
  );

  return (
    <>
      <View style={styles.summary}>
        {hasPhaseBadge && <PhaseBadge phase={activity.phase} />}
        {!upload && (
          <Text variant="caption" color="secondaryText">
            {summary}
          </Text>
        )}
      </View>
      {upload && <UploadProgress upload={upload} />}
      {warning !== '' && (
        <Text variant="smallLabel" tone="amber">
          {warning}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.sm,
  },
});
