import {
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { isRetryableError } from '../../services/api/ApiError';
import type {
  AssignmentProgress,
  AssignmentReport,
  AttemptStart,
  DueActivity,
  StudentAssignment,
} from '../../services/api/schema';
import { showErrorToast } from '../../store/toastStore';
import { useApi, useSession } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';
import { useScreenInfiniteQuery, useScreenQuery } from './useScreenQuery';

export const assignmentKeys = {
  all: ['assignments'] as const,
  dueActivities: () => [...assignmentKeys.all, 'dueActivities'] as const,
  studentDueActivities: (classId: string, studentId: string) =>
    [...assignmentKeys.dueActivities(), classId, studentId] as const,
  detail: (assignmentId: string) =>
    [...assignmentKeys.all, 'detail', assignmentId] as const,
  assessmentOverview: ({ assignmentId, assessmentId }: AttemptStart) =>
    [...assignmentKeys.all, 'assessment', assignmentId, assessmentId] as const,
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
  return useScreenInfiniteQuery({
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
  return useScreenInfiniteQuery({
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
  return useScreenInfiniteQuery({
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

/** A downloaded assignment opens offline even after the query cache has evicted it. */
export function useAssignment(
  assignmentId: string,
): UseQueryResult<StudentAssignment> {
  const { api, downloads } = useSession().services;
  const query = useScreenQuery({
    queryKey: assignmentKeys.detail(assignmentId),
    queryFn: async ({ client, queryKey }) => {
      try {
        return await api.get('/assignments/{assignment_id}', {
          path: { assignment_id: assignmentId },
        });
      } catch (error) {
        const needsDownloadedCopy =
          isRetryableError(error) && !client.getQueryData(queryKey);
        const assignment =
          needsDownloadedCopy && (await downloads.readAssignment(assignmentId));
        if (!assignment) {
          throw error;
        }
        return assignment;
      }
    },
  });

  useEffect(() => {
    if (query.data) {
      downloads.refreshAssignment(query.data).catch(showErrorToast);
    }
  }, [downloads, query.data]);

  return query;
}

export function useAssignmentReport(
  assignmentId: string,
): UseQueryResult<AssignmentReport> {
  const api = useApi();
  return useScreenQuery({
    queryKey: assignmentKeys.report(assignmentId),
    queryFn: () =>
      api.get('/assignments/{assignment_id}/report', {
        path: { assignment_id: assignmentId },
      }),
  });
}
