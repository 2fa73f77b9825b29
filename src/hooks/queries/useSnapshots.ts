import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type {
  PlanDetail,
  PlanPagesAddition,
  SnapshotDetail,
  WhiteboardPageDetail,
} from '../../services/api/schema';
import { WhiteboardWriter } from '../../services/whiteboard/WhiteboardWriter';
import { useApi } from '../useSession';
import { cachePlan } from './usePlans';

export function useSaveToPlan(
  writer: WhiteboardWriter,
): UseMutationResult<PlanDetail, Error, Omit<PlanPagesAddition, 'sequence'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async addition =>
      api.post('/whiteboard-sessions/{session_id}/save-to-plan', {
        path: { session_id: writer.session.id },
        body: { ...addition, sequence: await writer.flushOperations() },
      }),
    onSuccess: plan => cachePlan(queryClient, plan),
  });
}

export function useCreateSnapshot(): UseMutationResult<
  SnapshotDetail,
  Error,
  WhiteboardPageDetail
> {
  const api = useApi();
  return useMutation({
    mutationFn: page =>
      api.post(
        '/whiteboard-sessions/{session_id}/pages/{page_index}/snapshots',
        { path: { session_id: page.sessionId, page_index: page.index } },
      ),
  });
}
