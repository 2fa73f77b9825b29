import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '../../components/FormSkeleton';
import { Panes } from '../../components/Panes';
import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback, StackScreen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useAssessment } from '../../hooks/queries/useAssessments';
import { useMembership } from '../../hooks/useSession';
import type { MainScreenProps } from '../../navigation/types';
import { AnswerKeyList } from './AnswerKeyList';
import { AssessmentEditor, QUESTIONS_PANE_FRACTION } from './AssessmentEditor';
import { getAssessmentTitle, summariseQuestions } from './describeAssessment';

export function AssessmentBuilderScreen({
  route,
}: MainScreenProps<'AssessmentBuilder'>): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  return (
    <QueryBoundary
      query={useAssessment(route.params.assessmentId)}
      skeleton={
        <Panes
          startFraction={QUESTIONS_PANE_FRACTION}
          start={<ListSkeleton />}
          end={<FormSkeleton />}
        />
      }
      renderFallback={createScreenFallback(
        t('common.activityTypes.assessment'),
      )}
    >
      {assessment =>
        assessment.ownerId === membership.id ? (
          <AssessmentEditor key={assessment.id} assessment={assessment} />
        ) : (
          <StackScreen
            title={getAssessmentTitle(assessment)}
            subtitle={summariseQuestions(assessment.questions)}
          >
            <AnswerKeyList assessment={assessment} />
          </StackScreen>
        )
      }
    </QueryBoundary>
  );
}
