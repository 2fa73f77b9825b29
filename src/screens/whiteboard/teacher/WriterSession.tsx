import { useNavigation } from '@react-navigation/native';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { LeaveDialog } from '../../../components/LeaveDialog';
import {
  useContinueSession,
  useEndSession,
} from '../../../hooks/queries/useWhiteboardWriter';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import { showToast } from '../../../store/toastStore';
import { WhiteboardMessage } from '../WhiteboardMessage';
import { EditableWhiteboard } from './EditableWhiteboard';
import { EndSessionSheet } from './EndSessionSheet';
import { InterruptedState } from './InterruptedState';
import type { WhiteboardOpener } from './types';

interface WriterSessionProps {
  writer: WhiteboardWriter;
  opener: WhiteboardOpener;
  onDiscard: () => void;
}

/** The whiteboard, or the reason why this device can no longer draw on it. */
export function WriterSession({
  writer,
  opener,
  onDiscard,
}: WriterSessionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useStore(writer.store, state => state.status);
  const error = useStore(writer.store, state => state.error);
  const continuation = useContinueSession(writer);
  const ending = useEndSession(writer);
  const endSheet = useDisclosure();

  useEffect(() => {
    if (ending.isSuccess) {
      showToast(t('whiteboard.ended'));
      navigation.goBack();
    }
  }, [ending.isSuccess, navigation, t]);

  // The socket reports the teacher's own ending before the request's response arrives.
  if (status === 'ended' && !ending.isPending && !ending.isSuccess) {
    return (
      <WhiteboardMessage schoolClass={writer.session.schoolClass}>
        <ErrorBanner error={continuation.error} />
        <InterruptedState
          opener={opener}
          hasUnsavedOperations={
            writer.unsavedStore.getState().operations.length > 0
          }
          isContinuing={continuation.isPending}
          onContinue={continuation.mutate}
        />
      </WhiteboardMessage>
    );
  }
  if (status === 'failed') {
    return (
      <WhiteboardMessage schoolClass={writer.session.schoolClass}>
        <EmptyState
          icon={TabletSmartphone}
          title={t('whiteboard.stopped')}
          message={getErrorMessage(error)}
        >
          <Button
            variant="accent"
            label={t('whiteboard.reopen')}
            onPress={onDiscard}
          />
        </EmptyState>
      </WhiteboardMessage>
    );
  }
  return (
    <>
      <EditableWhiteboard writer={writer} onEnd={endSheet.open} />
      <EndSessionSheet
        isOpen={endSheet.isOpen}
        onClose={endSheet.close}
        session={writer.session}
        ending={ending}
      />
      <LeaveDialog
        isEnabled={!ending.isSuccess}
        title={t('whiteboard.leave.title')}
        message={t('whiteboard.leave.writerMessage')}
        stayLabel={t('whiteboard.leave.stay')}
      />
    </>
  );
}
