import type { UsageCounts } from '../../services/api/schema';
import type { TableSort } from '../reports/table/types';

export type UsageMetric = keyof UsageCounts;
export type UsageSort = TableSort<UsageMetric>;

export const USAGE_METRICS: UsageMetric[] = [
  'plansCreated',
  'sessionsRun',
  'assessmentsGraded',
  'activeDays',
];
