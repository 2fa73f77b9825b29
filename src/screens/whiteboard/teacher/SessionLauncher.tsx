import Presentation from 'lucide-react-native/icons/presentation';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryBoundary } from '../../../components/QueryBoundary';
import {
  useBackedUpSessionId,
  useClassWhiteboard,
} from '../../../hooks/queries/useWhiteboards';
import { useMembership } from '../../../hooks/useSession';
import { PageSkeleton } from '../PageSkeleton';
import { ReadOnlyWhiteboard } from '../student/ReadOnlyWhiteboard';
import { WhiteboardMessage } from '../WhiteboardMessage';
import { InterruptedState } from './InterruptedState';
import type { WhiteboardOpener } from './types';

interface SessionLauncherProps {
  classId: string;
  opener: WhiteboardOpener;
}

/** Opens the whiteboard at once, unless a colleague is live or the last session was interrupted. */
export function SessionLauncher({
  classId,
  opener,
}: SessionLauncherProps): ReactElement {
  const { t } = useTranslation();
  const teacherId = useMembership().id;
  const whiteboardQuery = useClassWhiteboard(classId);
  const { data: whiteboard } = whiteboardQuery;
  const backupQuery = useBackedUpSessionId(classId);
  const [isWatching, setIsWatching] = useState(false);
  const liveSession = whiteboard?.liveSession ?? null;
  const colleagueSession =
    liveSession?.teacherId === teacherId ? null : liveSession;
  const interruptedSessionId = liveSession
    ? undefined
    : (backupQuery.data ?? whiteboard?.interruptedSession?.id);
  const openWhiteboard = (): void =>
    opener.openWhiteboard(liveSession?.id ?? null);

  const isLoaded = whiteboard !== undefined && !backupQuery.isPending;
  const openWithoutAsking = useEffectEvent(() => {
    if (!colleagueSession && !interruptedSessionId) {
      openWhiteboard();
    }
  });
  useEffect(() => {
    if (isLoaded) {
      openWithoutAsking();
    }
  }, [isLoaded]);

  function renderChoice(): ReactElement {
    if (opener.isOpening || !isLoaded) {
      return <PageSkeleton />;
    }
    if (colleagueSession) {
      return (
        <EmptyState
          icon={Users}
          title={t('whiteboard.colleagueLive', {
            name: colleagueSession.teacher.displayName,
          })}
          message={t('whiteboard.colleagueLiveMessage')}
        >
          <Button
            variant="accent"
            label={t('whiteboard.watch')}
            onPress={() => setIsWatching(true)}
          />
        </EmptyState>
      );
    }
    if (interruptedSessionId) {
      return (
        <InterruptedState
          opener={opener}
          hasUnsavedOperations={Boolean(backupQuery.data)}
          onContinue={() => opener.openWhiteboard(interruptedSessionId)}
        />
      );
    }
    return (
      <>
        <ErrorBanner error={opener.error} />
        <EmptyState
          icon={Presentation}
          title={t('whiteboard.liveTitle')}
          message={t('whiteboard.startMessage')}
        >
          <Button
            variant="accent"
            label={t(
              liveSession
                ? 'whiteboard.returnToWhiteboard'
                : 'whiteboard.start',
            )}
            onPress={openWhiteboard}
          />
        </EmptyState>
      </>
    );
  }

  if (colleagueSession && isWatching) {
    return (
      <ReadOnlyWhiteboard
        key={colleagueSession.id}
        session={colleagueSession}
      />
    );
  }
  return (
    <WhiteboardMessage schoolClass={whiteboard?.schoolClass}>
      <QueryBoundary query={whiteboardQuery} skeleton={<PageSkeleton />}>
        {renderChoice}
      </QueryBoundary>
    </WhiteboardMessage>
  );
}
