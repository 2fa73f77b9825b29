import {
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type {
  ClassCopy,
  ClassSave,
  RosterClass,
  RosterClassDetail,
  RosterClassListItem,
} from '../../services/api/schema';
import { useActiveSchool } from '../useActiveSchool';
import { useApi } from '../useSession';
import { rosterKeys, useRosterMutation } from './roster';
import { type AllPagesResult, useAllPages } from './useAllPages';
import { useScreenQuery } from './useScreenQuery';

const PAGE_SIZE = 200;

export function useRosterClasses({
  isArchived = false,
} = {}): AllPagesResult<RosterClassListItem> {
  const api = useApi();
  const schoolId = useActiveSchool().id;
  return useAllPages({
    queryKey: useMemo(
      () => rosterKeys.classes(schoolId, isArchived),
      [schoolId, isArchived],
    ),
    pageSize: PAGE_SIZE,
    fetchPage: range =>
      api.get('/schools/{school_id}/classes', {
        path: { school_id: schoolId },
        query: { ...range, isArchived },
      }),
  });
}

export function useRosterClass(
  classId: string,
): UseQueryResult<RosterClassDetail> {
  const api = useApi();
  const school = useActiveSchool();
  return useScreenQuery({
    queryKey: rosterKeys.class(school.id, classId),
    queryFn: () =>
      api.get('/schools/{school_id}/classes/{class_id}', {
        path: { school_id: school.id, class_id: classId },
      }),
  });
}

/** Creates a class if `classId` is undefined. */
export function useSaveClass(
  classId: string | undefined,
): UseMutationResult<RosterClass, Error, ClassSave> {
  const api = useApi();
  return useRosterMutation((path, body) =>
    classId
      ? api.put('/schools/{school_id}/classes/{class_id}', {
          path: { ...path, class_id: classId },
          body,
        })
      : api.post('/schools/{school_id}/classes', { path, body }),
  );
}

export function useClassArchiving(
  classId: string,
  action: 'archive' | 'restore',
): UseMutationResult<RosterClass, Error, void> {
  const api = useApi();
  return useRosterMutation(path =>
    api.post(`/schools/{school_id}/classes/{class_id}/${action}`, {
      path: { ...path, class_id: classId },
    }),
  );
}

export function useCopyClass(
  classId: string,
): UseMutationResult<RosterClass, Error, ClassCopy> {
  const api = useApi();
  return useRosterMutation((path, body) =>
    api.post('/schools/{school_id}/classes/{class_id}/copy', {
      path: { ...path, class_id: classId },
      body,
    }),
  );
}
