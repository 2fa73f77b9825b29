import type { ReactElement } from 'react';

import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView } from '../../components/Screen';
import { useAssessment } from '../../hooks/queries/useAssessments';
import type { ActivityContentProps } from '../activityViewer/types';
import { AnswerKeyList } from './AnswerKeyList';

/** An assessment activity in a teacher's preview of a plan. */
export function AssessmentPreview({
  activity,
}: ActivityContentProps): ReactElement {
  return (
    <QueryBoundary
      query={useAssessment(activity.id)}
      renderFallback={renderInScrollView}
    >
      {assessment => <AnswerKeyList assessment={assessment} />}
    </QueryBoundary>
  );
}
