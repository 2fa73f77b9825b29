import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import i18next from 'i18next';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../services/api/ApiError';
import type { Download } from '../../services/downloads/DownloadManager';
import { showErrorToast, showToast } from '../../store/toastStore';
import { useMembership, useSession } from '../useSession';
import { assignmentKeys } from './useAssignments';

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
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      // The cached assignment's media URLs may have expired.
      const assignment = await api.get('/assignments/{assignment_id}', {
        path: { assignment_id: assignmentId },
      });
      // Offline, the cached assignment is the one that opens, so it must name the same files.
      queryClient.setQueryData(assignmentKeys.detail(assignmentId), assignment);
      await downloads.startDownload(assignment);
    },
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
