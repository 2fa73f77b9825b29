import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import i18next from 'i18next';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../services/api/ApiError';
import type { Download } from '../../services/downloads/DownloadManager';
import { showErrorToast, showToast } from '../../store/toastStore';
import { useMembership, useSession } from '../useSession';

/** Lists the downloads of the active membership's school, by title. */
export function useDownloads(): Download[] {
  const schoolId = useMembership().school?.id;
  return useStore(useSession().services.downloads.store)
    .downloads.filter(({ schoolClass }) => schoolClass.schoolId === schoolId)
    .sort((first, second) => first.title.localeCompare(second.title));
}

export function useStartDownload(
  assignmentId: string,
): UseMutationResult<void, Error, void> {
  const { api, downloads } = useSession().services;
  return useMutation({
    // The assignment is fetched again because the cached one's media URLs may have expired.
    mutationFn: async () =>
      downloads.startDownload(
        await api.get('/assignments/{assignment_id}', {
          path: { assignment_id: assignmentId },
        }),
      ),
    onError: error =>
      hasErrorCode(error, 'network_error')
        ? showToast(i18next.t('study.downloads.failed'), 'error')
        : showErrorToast(error),
  });
}

export function useRemoveDownloads(): UseMutationResult<
  unknown,
  Error,
  string[]
> {
  const { downloads } = useSession().services;
  return useMutation({
    mutationFn: assignmentIds =>
      Promise.all(assignmentIds.map(id => downloads.removeDownload(id))),
  });
}
