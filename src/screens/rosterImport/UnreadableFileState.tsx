import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../services/api/ApiError';

/** Whether the server refused the file itself, so that a retry cannot help. */
export function isFileError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && (error.status === 413 || error.status === 422)
  );
}

interface UnreadableFileStateProps {
  error: ApiError;
  onChooseFile: () => void;
}

export function UnreadableFileState({
  error,
  onChooseFile,
}: UnreadableFileStateProps): ReactElement {
  const { t } = useTranslation();
  const lineNumber = error.fieldErrors[0]?.field.match(/^line\.(\d+)$/)?.[1];
  return (
    <ScreenScrollView isRefreshable={false}>
      <EmptyState
        icon={FileX}
        title={
          lineNumber
            ? t('rosterImport.unreadableLine', { lineNumber })
            : t('rosterImport.unreadableFile')
        }
        message={getErrorMessage(error)}
      >
        <Button label={t('rosterImport.chooseFile')} onPress={onChooseFile} />
      </EmptyState>
    </ScreenScrollView>
  );
}
