import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { useClassWhiteboard } from '../../../hooks/queries/useWhiteboards';
import { usePlatform } from '../../../platform/context';
import { OpenReviseButton } from '../../revise/OpenReviseButton';
import { PageSkeleton } from '../PageSkeleton';
import { WhiteboardMessage } from '../WhiteboardMessage';
import { ReadOnlyWhiteboard } from './ReadOnlyWhiteboard';

interface StudentWhiteboardProps {
  classId: string;
  hasStarted: boolean;
}

export function StudentWhiteboard({
  classId,
  hasStarted,
}: StudentWhiteboardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { KeepAwake } = usePlatform();
  const whiteboardQuery = useClassWhiteboard(classId);
  const liveSession = whiteboardQuery.data?.liveSession;
  const [watchedSessionId, setWatchedSessionId] = useState<string>();

  if (liveSession) {
    if (liveSession.id !== watchedSessionId) {
      setWatchedSessionId(liveSession.id);
    }
    return <ReadOnlyWhiteboard key={liveSession.id} session={liveSession} />;
  }

  const openReplay = (): void =>
    navigation.dispatch(
      StackActions.replace('WhiteboardReplay', { sessionId: watchedSessionId }),
    );

  return (
    <WhiteboardMessage schoolClass={whiteboardQuery.data?.schoolClass}>
      <QueryBoundary query={whiteboardQuery} skeleton={<PageSkeleton />}>
        {() =>
          watchedSessionId || hasStarted ? (
            <EmptyState
              icon={CircleCheck}
              title={t('whiteboard.ended')}
              message={t('whiteboard.endedMessage')}
            >
              {watchedSessionId ? (
                <Button
                  variant="accent"
                  label={t('whiteboard.openPages')}
                  onPress={openReplay}
                />
              ) : (
                <OpenReviseButton />
              )}
            </EmptyState>
          ) : (
            <>
              <KeepAwake />
              <EmptyState
                icon={Hourglass}
                title={t('whiteboard.waiting')}
                message={t('whiteboard.waitingMessage')}
              />
            </>
          )
        }
      </QueryBoundary>
    </WhiteboardMessage>
  );
}
