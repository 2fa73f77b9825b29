import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback, StackScreen } from '../../components/Screen';
import { useAssessment } from '../../hooks/queries/useAssessments';
import { useMembership } from '../../hooks/useSession';
import type { MainScreenProps } from '../../navigation/types';
import { AnswerKeyList } from './AnswerKeyList';
import { AssessmentEditor } from './AssessmentEditor';
import { summariseQuestions } from './summariseQuestions';

export function AssessmentBuilderScreen({
  route,
}: MainScreenProps<'AssessmentBuilder'>): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  return (
    <QueryBoundary
      query={useAssessment(route.params.assessmentId)}
      renderFallback={createScreenFallback(
        t('common.activityTypes.assessment'),
      )}
    >
      {assessment =>
        assessment.ownerId === membership.id ? (
          <AssessmentEditor key={assessment.id} assessment={assessment} />
        ) : (
          <StackScreen
            title={assessment.title}
            subtitle={summariseQuestions(assessment.questions)}
          >
            <AnswerKeyList questions={assessment.questions} />
          </StackScreen>
        )
      }
    </QueryBoundary>
  );
}
