import {
  hashKey,
  partialMatchKey,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Route, UrlOptions } from '../../services/api/operations';
import type {
  AssessmentAverage,
  AtRiskCounts,
  ClassReport,
  DashboardQuery,
  DateRangeQuery,
  FilterOptions,
  FilterOptionsQuery,
  PerformanceDashboard,
  QuestionAccuracyList,
  StudentReport,
  StudentReportQuery,
  TeacherQuery,
  TeacherUsage,
  UsageSummary,
} from '../../services/api/schema';
import { showErrorToast } from '../../store/toastStore';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';
import { useScreenInfiniteQuery, useScreenQuery } from './useScreenQuery';

function buildReportKey(name: string, ...parameters: unknown[]): unknown[] {
  return ['reports', name, ...parameters];
}

export function useFilterOptions(
  query: FilterOptionsQuery,
): UseQueryResult<FilterOptions> {
  const api = useApi();
  return useScreenQuery({
    queryKey: buildReportKey('filters', query),
    queryFn: () => api.get('/analytics/filters', { query }),
  });
}

export function usePerformanceDashboard(
  query: DashboardQuery,
  { enabled = true } = {},
): UseQueryResult<PerformanceDashboard> {
  const api = useApi();
  return useScreenQuery({
    queryKey: buildReportKey('performance', query),
    queryFn: () => api.get('/analytics/performance', { query }),
    enabled,
  });
}

export function useAtRiskCounts(
  query: DashboardQuery,
): UseQueryResult<AtRiskCounts> {
  const api = useApi();
  return useScreenQuery({
    queryKey: buildReportKey('atRisk', query),
    queryFn: () => api.get('/analytics/at-risk', { query }),
  });
}

export function useUsageSummary(
  query: DashboardQuery,
  { enabled = true } = {},
): UseQueryResult<UsageSummary> {
  const api = useApi();
  return useScreenQuery({
    queryKey: buildReportKey('usage', query),
    queryFn: () => api.get('/analytics/usage', { query }),
    enabled,
  });
}

/** The rows stay on screen while the same filters load in another order. */
export function useTeacherUsage(
  query: DashboardQuery,
  sort: Pick<TeacherQuery, 'sortKey' | 'isDescending'>,
): UseInfiniteQueryResult<TeacherUsage[]> {
  const api = useApi();
  const filterKey = buildReportKey('teachers', hashKey([query]));
  return useScreenInfiniteQuery({
    queryKey: [...filterKey, sort],
    queryFn: ({ pageParam }) =>
      api.get('/analytics/teachers', {
        query: { ...query, ...sort, offset: pageParam },
      }),
    ...offsetPagination,
    select: flattenPages<TeacherUsage>,
    placeholderData: (previousData, previousQuery) =>
      previousQuery && partialMatchKey(previousQuery.queryKey, filterKey)
        ? previousData
        : undefined,
  });
}

export function useClassReport(
  classId: string,
  query: DateRangeQuery,
): UseQueryResult<ClassReport> {
  const api = useApi();
  return useScreenQuery({
    queryKey: buildReportKey('class', classId, query),
    queryFn: () =>
      api.get('/analytics/classes/{class_id}', {
        path: { class_id: classId },
        query,
      }),
  });
}

export function useQuestionAccuracy({
  assignmentId,
  assessmentId,
}: AssessmentAverage): UseQueryResult<QuestionAccuracyList> {
  const api = useApi();
  return useScreenQuery({
    queryKey: buildReportKey('questions', assignmentId, assessmentId),
    queryFn: () =>
      api.get(
        '/analytics/assignments/{assignment_id}/assessments/{assessment_id}/questions',
        {
          path: { assignment_id: assignmentId, assessment_id: assessmentId },
        },
      ),
  });
}

export function useStudentReport(
  studentId: string,
  query: StudentReportQuery,
): UseQueryResult<StudentReport> {
  const api = useApi();
  return useScreenQuery({
    queryKey: buildReportKey('student', studentId, query),
    queryFn: () =>
      api.get('/analytics/students/{student_id}', {
        path: { student_id: studentId },
        query,
      }),
  });
}

export function useReportExport<R extends Route<'get'>>(
  route: R,
  options: UrlOptions<'get', R> & { fileName: string },
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.shareDownload(route, options),
    onError: error => showErrorToast(error),
  });
}
