import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { DrawingView } from '../../../components/DrawingView';
import { EmptyState } from '../../../components/EmptyState';
import { LeaveDialog } from '../../../components/LeaveDialog';
import { Text } from '../../../components/Text';
import { ZoomablePage } from '../../../components/ZoomablePage';
import { useMembership } from '../../../hooks/useSession';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { WhiteboardSummary } from '../../../services/api/schema';
import { getPage } from '../../../services/whiteboard/board';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { BoardFrame } from '../BoardFrame';
import { BoardMessage } from '../BoardMessage';
import { PageNavigator } from '../PageNavigator';
import { PageStrip } from '../PageStrip';
import { PollCard } from '../polls/PollCard';
import { StudentPollCard } from '../polls/StudentPollCard';
import { useBoardLayout } from '../useBoardLayout';
import { RemoteDraftLayer } from './RemoteDraftLayer';
import { useBoardViewer } from './useBoardViewer';

export function ViewerBoard({
  session,
}: {
  session: WhiteboardSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { isSideways } = useBoardLayout();
  const isStudent = useMembership().role === 'student';
  const viewer = useBoardViewer(session);
  const { status, error, board, openPoll } = useStore(viewer.store);
  const [browsedIndex, setBrowsedIndex] = useState<number | null>(null);

  if (
    browsedIndex !== null &&
    (board.isScrollLocked || browsedIndex === board.currentPage)
  ) {
    setBrowsedIndex(null);
  }
  if (status === 'failed') {
    return (
      <BoardMessage schoolClass={session.schoolClass}>
        <EmptyState
          icon={Lock}
          title={t('common.states.forbidden')}
          message={getErrorMessage(error)}
        />
      </BoardMessage>
    );
  }

  const pageIndex = browsedIndex ?? board.currentPage;
  const pageSelection = {
    pages: board.pages,
    pageIndex,
    onSelectPage: setBrowsedIndex,
  };
  const position = t('whiteboard.pages.position', {
    number: pageIndex + 1,
    total: board.pages.length,
  });
  const Poll = isStudent ? StudentPollCard : PollCard;

  const pageControls = board.isScrollLocked ? (
    <View style={styles.following}>
      <Text variant="smallLabel" color="secondaryText" align="center">
        {joinDetails(!isSideways && t('whiteboard.following'), position)}
      </Text>
    </View>
  ) : (
    <>
      <PageNavigator {...pageSelection} />
      {browsedIndex !== null && (
        <Button
          variant="accent"
          icon={isSideways ? undefined : Radio}
          label={t('whiteboard.backToLive')}
          onPress={() => setBrowsedIndex(null)}
        />
      )}
    </>
  );

  return (
    <BoardFrame
      connection={viewer}
      reconnectingMessage={t('whiteboard.reconnecting')}
      pageControls={pageControls}
      poll={
        openPoll && (
          <Poll key={openPoll.id} connection={viewer} poll={openPoll} />
        )
      }
      thumbnails={
        board.isScrollLocked ? (
          <Text variant="caption" color="secondaryText" align="center">
            {t('whiteboard.zoomHint')}
          </Text>
        ) : (
          <PageStrip {...pageSelection} />
        )
      }
    >
      <ZoomablePage key={pageIndex} label={t('whiteboard.title')}>
        {width => (
          <>
            <DrawingView drawing={getPage(board, pageIndex)} width={width} />
            <RemoteDraftLayer viewer={viewer} pageIndex={pageIndex} />
          </>
        )}
      </ZoomablePage>
      <LeaveDialog
        isEnabled
        title={t('whiteboard.leave.title')}
        message={t('whiteboard.leave.viewerMessage')}
        stayLabel={t('whiteboard.leave.stay')}
      />
    </BoardFrame>
  );
}

const styles = StyleSheet.create({
  following: { padding: spacing.xs },
});
