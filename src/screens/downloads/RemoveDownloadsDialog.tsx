import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { SheetControlProps } from '../../components/Sheet';
import { useRemoveDownloads } from '../../hooks/queries/useDownloads';
import type { Download } from '../../services/downloads/DownloadManager';
import { formatStoredSize } from './describeDownloads';

export function RemoveDownloadsDialog({
  downloads,
  ...sheetProps
}: SheetControlProps & { downloads: Download[] }): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveDownloads();
  return (
    <ConfirmDialog
      {...sheetProps}
      isDestructive
      title={t('study.downloads.removeTitle', { count: downloads.length })}
      message={t('study.downloads.removeMessage', {
        size: formatStoredSize(downloads),
      })}
      confirmLabel={t('common.remove')}
      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={() =>
        removal.mutate(
          downloads.map(({ assignmentId }) => assignmentId),
          { onSuccess: sheetProps.onClose },
        )
      }
    />
  );
}
