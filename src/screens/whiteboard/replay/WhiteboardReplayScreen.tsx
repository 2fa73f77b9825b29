import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../components/QueryBoundary';
import { ScreenScrollView, StackScreen } from '../../../components/Screen';
import { useWhiteboard } from '../../../hooks/queries/useWhiteboards';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { MainScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/format';
import { PageSkeleton } from '../PageSkeleton';
import { SessionPages } from './SessionPages';

export function WhiteboardReplayScreen({
  route,
}: MainScreenProps<'WhiteboardReplay'>): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { sessionId, shouldAutoplay = false } = route.params;
  const whiteboardQuery = useWhiteboard(sessionId);
  const session = whiteboardQuery.data?.session;

  return (
    <StackScreen
      title={session?.title || t('whiteboard.title')}
      subtitle={
        session &&
        joinDetails(
          session.schoolClass.name,
          dates.formatDateTime(session.startedAt),
        )
      }
    >
      <QueryBoundary
        query={whiteboardQuery}
        skeleton={<PageSkeleton />}
        renderFallback={fallback => (
          <ScreenScrollView isNarrow>{fallback}</ScreenScrollView>
        )}
      >
        {whiteboard => (
          <SessionPages
            whiteboard={whiteboard}
            shouldAutoplay={shouldAutoplay}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
