import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  AssignmentSummary,
  ClassReadinessSummary,
  ReminderReceipt,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { classKeys } from './useClasses';
import { useInvalidateQuery } from './useInvalidateQuery';
import { useRefetchOnCompletion } from './useRefetchOnCompletion';
import { useScreenQuery } from './useScreenQuery';

const readinessKeys = {
  detail: (classId: string) =>
    [...classKeys.all, 'readiness', classId] as const,
};

export function useClassReadiness(
  classId: string,
): UseQueryResult<ClassReadinessSummary> {
  const api = useApi();
  const queryKey = readinessKeys.detail(classId);
  useRefetchOnCompletion(classId, queryKey);
  return useScreenQuery({
    queryKey,
    queryFn: () =>
      api.get('/classes/{class_id}/readiness', { path: { class_id: classId } }),
  });
}

export function useSendReminder(
  assignment: AssignmentSummary,
): UseMutationResult<ReminderReceipt, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.post('/assignments/{assignment_id}/reminders', {
        path: { assignment_id: assignment.id },
      }),
    onSettled: useInvalidateQuery(readinessKeys.detail(assignment.classId)),
  });
}
