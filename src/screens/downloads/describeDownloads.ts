import i18next from 'i18next';

import type { Download } from '../../services/downloads/DownloadManager';
import { formatFileSize } from '../../utils/format';

export function formatStoredSize(downloads: Download[]): string {
  return formatFileSize(
    downloads.reduce((sum, { storedBytes }) => sum + storedBytes, 0),
  );
}

/** "12.4 MB", or "3.1 MB of 12.4 MB" until it is complete. */
export function describeDownloadSize({
  status,
  storedBytes,
  sizeBytes,
}: Download): string {
  const total = formatFileSize(sizeBytes);
  return status === 'complete'
    ? total
    : i18next.t('study.downloads.progress', {
        stored: formatFileSize(storedBytes),
        total,
      });
}
