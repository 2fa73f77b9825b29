import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { ScreenScrollView } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAssessmentOverview } from '../../../hooks/queries/useAssessmentOverview';
import { findNextActivity } from '../../../utils/activityProgress';
import { ActivityFrame } from '../ActivityFrame';
import type { ActivityViewerProps } from '../types';
import { useNextButtonProps } from '../useNextButtonProps';
import { AssessmentFacts } from './AssessmentFacts';
import { AttemptsSection } from './AttemptsSection';
import { AvailabilityNotice } from './AvailabilityNotice';
import { RulesSection } from './RulesSection';
import { useAttemptButtonProps } from './useAttemptButtonProps';
import { useIsTimeUp } from './useIsTimeUp';

/** An assessment's rules and attempts. A retake is not the main action, since one tap starts it. */
export function AssessmentViewer(props: ActivityViewerProps): ReactElement {
  const { t } = useTranslation();
  const target = {
    assignmentId: props.assignment.id,
    assessmentId: props.activity.id,
  };
  const query = useAssessmentOverview(target);
  const running = query.data?.attempts.find(
    ({ status }) => status === 'inProgress',
  );
  const isTimeUp = useIsTimeUp(running);
  const nextButtonProps = useNextButtonProps(props);
  const { startProps, resumeProps, retakeProps } = useAttemptButtonProps(
    target,
    query.data,
    running,
    isTimeUp,
  );
  const attemptProps = startProps ?? resumeProps;
  const canAttempt = Boolean(attemptProps ?? retakeProps);
  const isUpcoming = query.data?.availability === 'notOpen';

  function renderMainAction(): ReactNode {
    if (attemptProps) {
      return <Button variant="accent" {...attemptProps} />;
    }
    // "Finish" would imply that nothing is left to do.
    if (isUpcoming && !findNextActivity(props.assignment, props.activity.id)) {
      return (
        <Button {...nextButtonProps} label={t('assessments.start.later')} />
      );
    }
    return !query.isLoading && <Button {...nextButtonProps} />;
  }

  return (
    <ActivityFrame {...props} mainAction={renderMainAction()}>
      <ScreenScrollView isNarrow>
        <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={5} />}>
          {overview => (
            <>
              <AvailabilityNotice overview={overview} />
              <AssessmentFacts overview={overview} />
              {overview.attempts.length > 0 && (
                <AttemptsSection overview={overview} isTimeUp={isTimeUp}>
                  {retakeProps && (
                    <Button
                      variant="secondary"
                      icon={RotateCcw}
                      {...retakeProps}
                    />
                  )}
                </AttemptsSection>
              )}
              {(canAttempt || isUpcoming) && (
                <RulesSection overview={overview} />
              )}
            </>
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </ActivityFrame>
  );
}
