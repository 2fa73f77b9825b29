import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LocalFile } from '../../platform/types';
import type {
  ImportOptions,
  ImportPreview,
  ImportSummary,
} from '../../services/api/schema';
import { useActiveSchool } from '../useActiveSchool';
import { useApi } from '../useSession';
import { useRosterMutation } from './roster';
import { useScreenQuery } from './useScreenQuery';

export const IMPORT_PREVIEW_KEY = ['importPreview'] as const;

/** Each fetch uploads `file`, so only a change of `options` causes one. */
export function useImportPreview(
  file: LocalFile,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  const api = useApi();
  const school = useActiveSchool();
  return useScreenQuery({
    queryKey: [...IMPORT_PREVIEW_KEY, school.id, file.uri, options],
    queryFn: ({ signal }) =>
      api.uploadFile('/schools/{school_id}/imports/preview', {
        path: { school_id: school.id },
        file,
        fields: { options: JSON.stringify(options) },
        signal,
      }),
    placeholderData: keepPreviousData,
    persister: undefined,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useCommitImport(
  file: LocalFile,
): UseMutationResult<ImportSummary, Error, ImportOptions> {
  const api = useApi();
  return useRosterMutation((path, options) =>
    api.uploadFile('/schools/{school_id}/imports', {
      path,
      file,
      fields: { options: JSON.stringify(options) },
    }),
  );
}

export function useShareImportTemplate(): UseMutationResult<
  void,
  Error,
  string
> {
  const api = useApi();
  const school = useActiveSchool();
  return useMutation({
    mutationFn: fileName =>
      api.shareDownload('/schools/{school_id}/imports/template', {
        path: { school_id: school.id },
        fileName,
      }),
  });
}
