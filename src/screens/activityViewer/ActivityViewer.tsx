import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useReportProgress } from '../../hooks/queries/useProgress';
import { findProgress } from '../../utils/activityProgress';
import { ActivityContent } from './ActivityContent';
import { ActivityFrame } from './ActivityFrame';
import type { ActivityViewerProps } from './types';
import { useNextButtonProps } from './useNextButtonProps';

/** Its `key` must change with `activity`, so that each viewing reports its own progress. */
export function ActivityViewer(props: ActivityViewerProps): ReactElement {
  const { assignment, activity } = props;
  const { t } = useTranslation();
  const reportProgress = useReportProgress(assignment.id, activity.id);
  const nextButtonProps = useNextButtonProps(props);
  const progress = findProgress(assignment.progress, activity.id);
  const isComplete = progress?.percent === 100;

  function completeActivity(): void {
    if (!isComplete) {
      reportProgress(100);
    }
  }

  const mainAction =
    activity.type === 'preread' && !isComplete ? (
      <Button
        variant="accent"
        icon={Check}
        label={t('common.done')}
        onPress={() => {
          completeActivity();
          nextButtonProps.onPress();
        }}
      />
    ) : (
      <Button {...nextButtonProps} />
    );

  return (
    <ActivityFrame {...props} mainAction={mainAction}>
      <ActivityContent
        activity={activity}
        progress={progress}
        onProgress={reportProgress}
        onComplete={completeActivity}
      />
    </ActivityFrame>
  );
}
