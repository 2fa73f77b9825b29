import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaUpload } from '../../hooks/useMediaUploads';
import type { LocalFile } from '../../platform/types';
import { isRetryableError } from '../../services/api/ApiError';
import { IconButton } from '../IconButton';

export interface UploadHandlers {
  onUpload: (file: LocalFile) => void;
  onCancelUpload: () => void;
}

interface UploadActionsProps extends UploadHandlers {
  upload: MediaUpload;
}

export function UploadActions({
  upload,
  onUpload,
  onCancelUpload,
}: UploadActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {isRetryableError(upload.error) && (
        <IconButton
          variant="plain"
          icon={RotateCw}
          label={t('media.retryUpload')}
          onPress={() => onUpload(upload.file)}
        />
      )}
      <IconButton
        variant="plain"
        icon={X}
        label={t('media.cancelUpload')}
        onPress={onCancelUpload}
      />
    </>
  );
}
