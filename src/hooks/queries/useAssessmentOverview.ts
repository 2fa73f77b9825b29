import {
  type QueryClient,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  AssessmentOverview,
  Attempt,
  AttemptStart,
  Availability,
} from '../../services/api/schema';
import {
  createServerClock,
  hasReachedTime,
  type ServerClock,
} from '../../services/serverClock';
import { usePolledValue } from '../usePolledValue';
import { useApi } from '../useSession';
import { useSocketEvent } from '../useSocketEvent';
import { assignmentKeys } from './useAssignments';
import { useInvalidateQuery } from './useInvalidateQuery';
import { useScreenQuery } from './useScreenQuery';

interface CachedOverview extends AssessmentOverview {
  /** Absent from an overview that an earlier release stored. */
  serverClock?: ServerClock;
}

function getAvailabilityInWindow(
  attemptCount: number,
  attemptsAllowed: number,
): Availability {
  return attemptCount < attemptsAllowed ? 'open' : 'noAttemptsLeft';
}

function hasOpenedSinceFetch(overview: CachedOverview | undefined): boolean {
  return (
    overview?.availability === 'notOpen' &&
    overview.opensAt !== null &&
    overview.serverClock !== undefined &&
    hasReachedTime(overview.serverClock, overview.opensAt)
  );
}

/** Returns what the server would answer at `opensAt`. */
function applyOpening(overview: AssessmentOverview): AssessmentOverview {
  const { attempts, attemptsAllowed, opensAt, serverTime } = overview;
  return {
    ...overview,
    availability: getAvailabilityInWindow(attempts.length, attemptsAllowed),
    serverTime: opensAt ?? serverTime,
  };
}

/** The assessment opens at `opensAt` without a request, which a whole school would send at once. */
export function useAssessmentOverview(
  target: AttemptStart,
): UseQueryResult<AssessmentOverview> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = assignmentKeys.assessmentOverview(target);
  const invalidateQuery = useInvalidateQuery(queryKey);
  const hasOpened = usePolledValue(() =>
    hasOpenedSinceFetch(queryClient.getQueryData(queryKey)),
  );

  async function fetchOverview(): Promise<CachedOverview> {
    const overview = await api.get(
      '/assignments/{assignment_id}/assessments/{assessment_id}',
      {
        path: {
          assignment_id: target.assignmentId,
          assessment_id: target.assessmentId,
        },
      },
    );
    return { ...overview, serverClock: createServerClock(overview.serverTime) };
  }

  useSocketEvent('assessment:change', ({ assessmentId }) => {
    if (assessmentId === target.assessmentId) {
      invalidateQuery();
    }
  });
  useSocketEvent('connect', invalidateQuery);
  return useScreenQuery({
    queryKey,
    queryFn: fetchOverview,
    select: hasOpened ? applyOpening : undefined,
  });
}

/** Shows `attempt` on its overview, which is not refetched while the attempt's screen covers it. */
export function cacheAttemptSummary(
  queryClient: QueryClient,
  { questions, answers, revisions, ...attempt }: Attempt,
): void {
  queryClient.setQueryData<CachedOverview>(
    assignmentKeys.assessmentOverview(attempt),
    overview => {
      if (!overview) {
        return undefined;
      }
      const attempts = [
        ...overview.attempts.filter(({ id }) => id !== attempt.id),
        attempt,
      ];
      const availability =
        overview.availability === 'closed'
          ? 'closed'
          : getAvailabilityInWindow(attempts.length, overview.attemptsAllowed);
      return { ...overview, attempts, availability };
    },
  );
}
