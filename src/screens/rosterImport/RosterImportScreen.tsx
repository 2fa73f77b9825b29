import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/context';
import type { LocalFile } from '../../platform/types';
import { showErrorToast, showToast } from '../../store/toastStore';
import { MEGABYTE } from '../../utils/format';
import { FileImport } from './FileImport';
import { ImportIntroduction } from './ImportIntroduction';

const MAX_FILE_BYTES = 5 * MEGABYTE;

export function RosterImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { pickers } = usePlatform();
  const [file, setFile] = useState<LocalFile>();
  const picking = useMutation({
    mutationFn: () => pickers.pickDocument('csv'),
    onSuccess: result => {
      if (result.status !== 'picked') {
        return;
      }
      if (result.file.sizeBytes > MAX_FILE_BYTES) {
        showToast(t('rosterImport.errors.roster_too_large'), 'error');
      } else {
        setFile(result.file);
      }
    },
    onError: showErrorToast,
  });

  return file ? (
    <FileImport key={file.uri} file={file} onChooseFile={picking.mutate} />
  ) : (
    <ImportIntroduction onChooseFile={picking.mutate} />
  );
}
