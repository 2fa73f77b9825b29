import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaUpload } from '../../hooks/useMediaUploads';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatFileSize } from '../../utils/format';
import { ErrorText } from '../ErrorText';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export function UploadProgress({
  upload,
}: {
  upload: MediaUpload;
}): ReactElement {
  const { t } = useTranslation();
  if (upload.error) {
    return (
      <ErrorText
        message={t('media.uploadFailed', {
          reason: getErrorMessage(upload.error),
        })}
      />
    );
  }
  const { sizeBytes } = upload.file;
  // `sentBytes` also counts the multipart headers.
  const sentBytes = Math.min(upload.sentBytes, sizeBytes);
  const label = t('media.uploading', {
    sent: formatFileSize(sentBytes),
    total: formatFileSize(sizeBytes),
  });
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <ProgressBar
        label={label}
        tone="teal"
        percent={sizeBytes ? (100 * sentBytes) / sizeBytes : 0}
      />
    </>
  );
}
