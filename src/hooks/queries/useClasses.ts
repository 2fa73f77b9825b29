import { skipToken, type UseQueryResult } from '@tanstack/react-query';

import type {
  ClassCompletion,
  ClassOverview,
  SchoolLabels,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { useRefetchOnCompletion } from './useRefetchOnCompletion';
import { useScreenQuery } from './useScreenQuery';

export const classKeys = {
  all: ['classes'] as const,
  list: () => [...classKeys.all, 'list'] as const,
  completion: (classId: string) =>
    [...classKeys.all, 'completion', classId] as const,
  labels: (schoolId: string | null) =>
    [...classKeys.all, 'labels', schoolId] as const,
};

export function useClasses(): UseQueryResult<ClassOverview[]> {
  const api = useApi();
  return useScreenQuery({
    queryKey: classKeys.list(),
    queryFn: async () => (await api.get('/classes')).items,
  });
}

export function useClassOverview(classId: string): ClassOverview | undefined {
  return useClasses().data?.find(
    ({ schoolClass }) => schoolClass.id === classId,
  );
}

export function useClassCompletion(
  classId: string,
): UseQueryResult<ClassCompletion> {
  const api = useApi();
  const queryKey = classKeys.completion(classId);
  useRefetchOnCompletion(classId, queryKey);
  return useScreenQuery({
    queryKey,
    queryFn: () =>
      api.get('/classes/{class_id}/completion', {
        path: { class_id: classId },
      }),
  });
}

export function useSchoolLabels(
  schoolId: string | null,
): UseQueryResult<SchoolLabels> {
  const api = useApi();
  return useScreenQuery({
    queryKey: classKeys.labels(schoolId),
    queryFn: schoolId
      ? () =>
          api.get('/schools/{school_id}/labels', {
            path: { school_id: schoolId },
          })
      : skipToken,
  });
}
