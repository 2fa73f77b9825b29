import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { MediaKind } from '../../services/api/schema';

interface MediaFailureProps {
  kind: MediaKind;
  onRetry: () => void;
}

export function MediaFailure({
  kind,
  onRetry,
}: MediaFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon={FileX}
      title={t(`viewer.failures.${kind}.title`)}
      message={t(`viewer.failures.${kind}.message`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Only the preview of an unfinished plan has an activity without its file. */
export function MissingMedia(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FileX}
      title={t('viewer.noFile')}
      message={t('viewer.noFileMessage')}
    />
  );
}
