import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import type { WhiteboardOpener } from './types';

interface InterruptedStateProps {
  opener: WhiteboardOpener;
  onContinue: () => void;
  isContinuing?: boolean;
}

export function InterruptedState({
  opener,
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
        message={t('whiteboard.interruptedMessage')}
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
