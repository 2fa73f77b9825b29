import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useAssessmentOverview } from '../../hooks/queries/useAttempts';
import type { AttemptStart } from '../../services/api/schema';
import { StartPage } from './StartPage';

interface AssessmentActivityProps extends AttemptStart {
  actions: ReactNode;
}

/** The screen that a student gets on opening an assessment activity. */
export function AssessmentActivity({
  actions,
  ...target
}: AssessmentActivityProps): ReactElement {
  const { t } = useTranslation();
  const query = useAssessmentOverview(target);
  return (
    <QueryBoundary
      query={query}
      skeleton={<ListSkeleton rowCount={5} />}
      renderFallback={fallback => (
        <StackScreen
          title={t('common.activityTypes.assessment')}
          actions={actions}
        >
          <ScreenScrollView isNarrow>{fallback}</ScreenScrollView>
        </StackScreen>
      )}
    >
      {overview => (
        <StartPage target={target} overview={overview} actions={actions} />
      )}
    </QueryBoundary>
  );
}
