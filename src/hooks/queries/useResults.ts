import {
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Result, ResultSummary } from '../../services/api/schema';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';
import { useScreenInfiniteQuery, useScreenQuery } from './useScreenQuery';

const resultKeys = {
  list: () => ['results', 'list'] as const,
  detail: (submissionId: string) =>
    ['results', 'detail', submissionId] as const,
};

export function useResults(): UseInfiniteQueryResult<ResultSummary[]> {
  const api = useApi();
  return useScreenInfiniteQuery({
    queryKey: resultKeys.list(),
    queryFn: ({ pageParam }) =>
      api.get('/results', { query: { offset: pageParam } }),
    ...offsetPagination,
    select: flattenPages<ResultSummary>,
  });
}

export function useResult(submissionId: string): UseQueryResult<Result> {
  const api = useApi();
  return useScreenQuery({
    queryKey: resultKeys.detail(submissionId),
    queryFn: () =>
      api.get('/submissions/{submission_id}/result', {
        path: { submission_id: submissionId },
      }),
  });
}
