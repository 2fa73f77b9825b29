import type { PerformanceDashboard } from '../../src/services/api/schema';
import { createApi } from './api';
import { expect, type School } from './fixtures';

/** Adds the history of `e2e/server/analytics.py`, and waits until the worker has rolled it up. */
export async function createHistory({ classId, groupManager }: School) {
  const api = createApi(groupManager);
  await api.post(`/e2e/classes/${classId}/history`);
  await expect
    .poll(async () => {
      const { data } = await api.get<PerformanceDashboard>(
        '/analytics/performance',
      );
      return data.summary.performance.averagePercent;
    })
    .toBe(60);
}
