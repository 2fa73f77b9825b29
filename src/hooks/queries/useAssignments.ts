import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  AssignmentProgress,
  AssignmentReport,
  DueActivity,
  StudentAssignment,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';

export const assignmentKeys = {
  all: ['assignments'] as const,
  dueActivities: () => [...assignmentKeys.all, 'dueActivities'] as const,
  studentDueActivities: (classId: string, studentId: string) =>
    [...assignmentKeys.dueActivities(), classId, studentId] as const,
  detail: (assignmentId: string) =>
    [...assignmentKeys.all, 'detail', assignmentId] as const,
  report: (assignmentId: string) =>
    [...assignmentKeys.all, 'report', assignmentId] as const,
  byClass: (classId: string) =>
    [...assignmentKeys.all, 'byClass', classId] as const,
  byPlan: (planId: string) =>
    [...assignmentKeys.all, 'byPlan', planId] as const,
  assignablePlans: (classId: string, search: string) =>
    [...assignmentKeys.all, 'assignablePlans', classId, search] as const,
};

export function useDueActivities(): UseInfiniteQueryResult<DueActivity[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: assignmentKeys.dueActivities(),
    queryFn: ({ pageParam }) =>
      api.get('/due-activities', { query: { offset: pageParam } }),
    ...offsetPagination,
    select: flattenPages<DueActivity>,
  });
}

export function useStudentDueActivities(
  classId: string,
  studentId: string,
): UseInfiniteQueryResult<DueActivity[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: assignmentKeys.studentDueActivities(classId, studentId),
    queryFn: ({ pageParam }) =>
      api.get('/classes/{class_id}/students/{student_id}/due-activities', {
        path: { class_id: classId, student_id: studentId },
        query: { offset: pageParam },
      }),
    ...offsetPagination,
    select: flattenPages<DueActivity>,
  });
}

export function useClassAssignments(
  classId: string,
): UseInfiniteQueryResult<AssignmentProgress[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: assignmentKeys.byClass(classId),
    queryFn: ({ pageParam }) =>
      api.get('/classes/{class_id}/assignments', {
        path: { class_id: classId },
        query: { offset: pageParam },
      }),
    ...offsetPagination,
    select: flattenPages<AssignmentProgress>,
  });
}

export function useAssignment(
  assignmentId: string,
): UseQueryResult<StudentAssignment> {
  const api = useApi();
  return useQuery({
    queryKey: assignmentKeys.detail(assignmentId),
    queryFn: () =>
      api.get('/assignments/{assignment_id}', {
        path: { assignment_id: assignmentId },
      }),
  });
}

export function useAssignmentReport(
  assignmentId: string,
): UseQueryResult<AssignmentReport> {
  const api = useApi();
  return useQuery({
    queryKey: assignmentKeys.report(assignmentId),
    queryFn: () =>
      api.get('/assignments/{assignment_id}/report', {
        path: { assignment_id: assignmentId },
      }),
  });
}
