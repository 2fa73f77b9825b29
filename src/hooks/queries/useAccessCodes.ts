import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Linking } from 'react-native';

import type {
  AccessCodeDetail,
  MembershipName,
  PrintoutScope,
} from '../../services/api/schema';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useApi } from '../useSession';
import { SECRET_QUERY_OPTIONS } from './secrets';
import { useInvalidateQuery } from './useInvalidateQuery';
import { useScreenQuery } from './useScreenQuery';

export const accessCodeKeys = {
  all: ['accessCodes'] as const,
  detail: (studentId: string) =>
    [...accessCodeKeys.all, 'detail', studentId] as const,
  holders: (classId: string) =>
    [...accessCodeKeys.all, 'holders', classId] as const,
};

export function useAccessCodeHolders(
  classId: string,
): UseQueryResult<MembershipName[]> {
  const api = useApi();
  return useScreenQuery({
    queryKey: accessCodeKeys.holders(classId),
    queryFn: () =>
      api.get('/classes/{class_id}/access-code-holders', {
        path: { class_id: classId },
      }),
    select: holders => holders.items,
  });
}

export function useAccessCode(
  studentId: string,
): UseQueryResult<AccessCodeDetail> {
  const api = useApi();
  return useScreenQuery({
    ...SECRET_QUERY_OPTIONS,
    queryKey: accessCodeKeys.detail(studentId),
    queryFn: () =>
      api.get('/students/{student_id}/access-code', {
        path: { student_id: studentId },
      }),
  });
}

export function useReissueAccessCode(
  studentId: string,
): UseMutationResult<AccessCodeDetail, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = accessCodeKeys.detail(studentId);
  return useMutation({
    mutationFn: () =>
      api.post('/students/{student_id}/access-code', {
        path: { student_id: studentId },
      }),
    onSuccess: accessCode => queryClient.setQueryData(queryKey, accessCode),
    // The code has changed if only the response was lost.
    onError: useInvalidateQuery(queryKey),
  });
}

/** Opens the printable sheet in the browser, which has the system's print dialog. */
export function usePrintAccessCodes(
  scope: PrintoutScope,
  targetId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const language = usePreferencesStore(state => state.language);
  return useMutation({
    mutationFn: async () => {
      const { url } = await api.post('/access-codes/printouts', {
        body: { scope, targetId, language },
      });
      await Linking.openURL(url);
    },
  });
}
