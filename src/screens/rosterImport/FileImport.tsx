import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconButton } from '../../components/IconButton';
import { LeaveDialog } from '../../components/LeaveDialog';
import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView, StackScreen } from '../../components/Screen';
import { useMenuSheet } from '../../components/Sheet/useMenuSheet';
import {
  useCommitImport,
  useImportPreview,
} from '../../hooks/queries/useRosterImport';
import type { LocalFile } from '../../platform/types';
import type { ImportOptions } from '../../services/api/schema';
import { CommitButton } from './CommitButton';
import { ImportResult } from './ImportResult';
import { PreviewList } from './PreviewList';
import { isFileError, UnreadableFileState } from './UnreadableFileState';

interface FileImportProps {
  file: LocalFile;
  onChooseFile: () => void;
}

/** The preview of `file`, and then the result of importing it. */
export function FileImport({
  file,
  onChooseFile,
}: FileImportProps): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const [savedOptions, setSavedOptions] = useState(options);
  const previewQuery = useImportPreview(file, options);
  const commit = useCommitImport(file);
  const replaceDialog = useMenuSheet();
  const hasUnsavedOptions = options !== savedOptions;
  const chooseAnotherFile = hasUnsavedOptions
    ? replaceDialog.open
    : onChooseFile;

  function changeOptions(changes: ImportOptions): void {
    setOptions(current => ({ ...current, ...changes }));
  }

  function reviewRejectedRows(): void {
    setSavedOptions(options);
    commit.reset();
    void previewQuery.refetch();
  }

  if (commit.isSuccess) {
    return (
      <ImportResult
        fileName={file.name}
        summary={commit.data}
        onReview={reviewRejectedRows}
      />
    );
  }
  return (
    <StackScreen
      title={t('rosterImport.preview.title')}
      subtitle={file.name}
      actions={
        <IconButton
          icon={FolderOpen}
          label={t('rosterImport.chooseAnotherFile')}
          isDisabled={commit.isPending}
          onPress={chooseAnotherFile}
        />
      }
      toolbar={
        <ErrorBanner
          error={commit.error}
          onRetry={() => commit.mutate(options)}
        />
      }
      mainAction={
        previewQuery.data && (
          <CommitButton
            summary={previewQuery.data.summary}
            isBusy={previewQuery.isFetching || commit.isPending}
            onPress={() => commit.mutate(options)}
          />
        )
      }
    >
      {isFileError(previewQuery.error) ? (
        <UnreadableFileState
          error={previewQuery.error}
          onChooseFile={chooseAnotherFile}
        />
      ) : (
        <QueryBoundary query={previewQuery} renderFallback={renderInScrollView}>
          {preview => (
            <PreviewList
              preview={preview}
              options={options}
              onChange={changeOptions}
            />
          )}
        </QueryBoundary>
      )}
      <ConfirmDialog
        {...replaceDialog.sheetProps}
        title={t('rosterImport.replaceFile.title')}
        message={t('rosterImport.replaceFile.message')}
        cancelLabel={t('rosterImport.replaceFile.cancel')}
        confirmLabel={t('rosterImport.replaceFile.confirm')}
        onConfirm={() => replaceDialog.closeAndRun(onChooseFile)}
      />
      <LeaveDialog isEnabled={hasUnsavedOptions} />
    </StackScreen>
  );
}
