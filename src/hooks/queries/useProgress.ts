import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { ProgressReport } from '../../services/api/schema';
import { showErrorToast } from '../../store/toastStore';
import { useMembership } from '../useSession';
import { useEnqueueRequest } from '../useSyncQueue';
import { cacheProgress } from './progressCache';
import { assignmentKeys } from './useAssignments';
import { classKeys } from './useClasses';

interface PlaybackReport extends ProgressReport {
  /** Playback continues and a later report follows, so this one refetches nothing. */
  isInterim?: boolean;
}

/** `percent` is this device's estimate, shown until the server has calculated its own. */
export type ReportProgress = (percent: number, report?: PlaybackReport) => void;

export function useReportProgress(
  assignmentId: string,
  activityId: string,
): ReportProgress {
  const queryClient = useQueryClient();
  const enqueueRequest = useEnqueueRequest();
  const studentId = useMembership().id;
  // One viewing's reports are cumulative and replace each other. An earlier viewing's stay queued.
  const [key] = useState(() => `progress:${generateUuid()}`);

  return useCallback(
    (percent, { isInterim, ...report } = {}) => {
      cacheProgress(queryClient, {
        assignmentId,
        activityId,
        studentId,
        percent,
        completedAt: percent === 100 ? new Date().toISOString() : null,
        playedRanges: report.playedRanges ?? [],
        positionSec: report.positionSec ?? 0,
      });
      enqueueRequest(
        'put',
        '/assignments/{assignment_id}/activities/{activity_id}/progress',
        {
          path: { assignment_id: assignmentId, activity_id: activityId },
          body: report,
          key,
          staleQueryKeys: isInterim ? [] : [assignmentKeys.all, classKeys.all],
        },
      ).catch(showErrorToast);
    },
    [queryClient, enqueueRequest, assignmentId, activityId, studentId, key],
  );
}
