import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import type { WhiteboardOpener } from './types';

interface InterruptedStateProps {
  opener: WhiteboardOpener;
  hasUnsavedOperations: boolean;
  onContinue: () => void;
  isContinuing?: boolean;
}

export function InterruptedState({
  opener,
  hasUnsavedOperations,
  onContinue,
  isContinuing,
}: InterruptedStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner error={opener.error} />
      <EmptyState
        icon={WifiOff}
        title={t('whiteboard.ended')}
        message={t(
          hasUnsavedOperations
            ? 'whiteboard.unsavedMessage'
            : 'whiteboard.interruptedMessage',
        )}
      >
        <Button
          variant="accent"
          label={t('whiteboard.continue')}
          isBusy={isContinuing}
          onPress={onContinue}
        />
        <Button
          variant="secondary"
          label={t('whiteboard.startNew')}
          isBusy={opener.isOpening}
          onPress={() => opener.openWhiteboard(null)}
        />
      </EmptyState>
    </>
  );
}
