import type { TableSort } from '../../components/Report/table/types';
import type { UsageCounts } from '../../services/api/schema';

export type UsageMetric = keyof UsageCounts;
export type UsageSort = TableSort<UsageMetric>;

export const USAGE_METRICS: UsageMetric[] = [
  'plansCreated',
  'sessionsRun',
  'assessmentsGraded',
  'activeDays',
];
