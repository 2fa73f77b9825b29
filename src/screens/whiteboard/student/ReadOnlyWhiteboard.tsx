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
import { getPage } from '../../../services/whiteboard/operations';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { PageNavigator } from '../PageNavigator';
import { PageStrip } from '../PageStrip';
import { PollCard } from '../polls/PollCard';
import { StudentPollCard } from '../polls/StudentPollCard';
import { useWhiteboardLayout } from '../useWhiteboardLayout';
import { WhiteboardFrame } from '../WhiteboardFrame';
import { WhiteboardMessage } from '../WhiteboardMessage';
import { RemoteDraftLayer } from './RemoteDraftLayer';
import { useWhiteboardViewer } from './useWhiteboardViewer';

export function ReadOnlyWhiteboard({
  session,
}: {
  session: WhiteboardSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { isPhoneLandscape } = useWhiteboardLayout();
  const isStudent = useMembership().role === 'student';
  const viewer = useWhiteboardViewer(session);
  const { status, error, whiteboard, openPoll } = useStore(viewer.store);
  const [browsedIndex, setBrowsedIndex] = useState<number | null>(null);

  if (
    browsedIndex !== null &&
    (whiteboard.isScrollLocked || browsedIndex === whiteboard.currentPage)
  ) {
    setBrowsedIndex(null);
  }
  if (status === 'failed') {
    return (
      <WhiteboardMessage schoolClass={session.schoolClass}>
        <EmptyState
          icon={Lock}
          title={t('common.states.forbidden')}
          message={getErrorMessage(error)}
        />
      </WhiteboardMessage>
    );
  }

  const pageIndex = browsedIndex ?? whiteboard.currentPage;
  const pageSelection = {
    pages: whiteboard.pages,
    pageIndex,
    onSelectPage: setBrowsedIndex,
  };
  const position = t('whiteboard.pages.position', {
    number: pageIndex + 1,
    total: whiteboard.pages.length,
  });
  const Poll = isStudent ? StudentPollCard : PollCard;

  const pageControls = whiteboard.isScrollLocked ? (
    <View style={styles.following}>
      <Text variant="smallLabel" color="secondaryText" align="center">
        {joinDetails(!isPhoneLandscape && t('whiteboard.following'), position)}
      </Text>
    </View>
  ) : (
    <>
      <PageNavigator {...pageSelection} />
      {browsedIndex !== null && (
        <Button
          variant="accent"
          icon={isPhoneLandscape ? undefined : Radio}
          label={t('whiteboard.backToLive')}
          onPress={() => setBrowsedIndex(null)}
        />
      )}
    </>
  );

  return (
    <WhiteboardFrame
      connection={viewer}
      reconnectingMessage={t('whiteboard.reconnecting')}
      pageControls={pageControls}
      poll={
        openPoll && (
          <Poll key={openPoll.id} connection={viewer} poll={openPoll} />
        )
      }
      thumbnails={
        whiteboard.isScrollLocked ? (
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
            <DrawingView
              drawing={getPage(whiteboard, pageIndex)}
              width={width}
            />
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
    </WhiteboardFrame>
  );
}

const styles = StyleSheet.create({
  following: { maxWidth: '100%', padding: spacing.xs },
});
