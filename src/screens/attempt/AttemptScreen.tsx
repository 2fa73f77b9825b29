import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useAttempt } from '../../hooks/queries/useAttempts';
import { usePolledValue } from '../../hooks/usePolledValue';
import type { MainScreenProps } from '../../navigation/types';
import {
  calculateRemainingSeconds,
  type LocalAttempt,
} from '../../services/sync/attempts';
import { sizes } from '../../theme';
import { EndedAttempt } from './EndedAttempt';
import { RunningAttempt } from './RunningAttempt';
import { useAttemptEnding } from './useAttemptEnding';

const skeleton = (
  <Skeleton>
    <SkeletonBlock width="40%" />
    <SkeletonBlock height={sizes.field} />
    <SkeletonBlock height={sizes.field} />
    <SkeletonBlock height={sizes.field} />
    <SkeletonBlock height={sizes.field} />
  </Skeleton>
);

function LoadedAttempt({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const remainingSeconds = usePolledValue(() =>
    calculateRemainingSeconds(attempt.deadlineAt, attempt.clockOffsetMs),
  );
  const hasEnded = useAttemptEnding(attempt, remainingSeconds === 0);

  return hasEnded ? (
    <EndedAttempt attempt={attempt} />
  ) : (
    <RunningAttempt attempt={attempt} remainingSeconds={remainingSeconds} />
  );
}

export function AttemptScreen({
  route,
}: MainScreenProps<'Attempt'>): ReactElement {
  const { t } = useTranslation();
  const { submissionId } = route.params;
  const query = useAttempt(submissionId);
  return (
    <QueryBoundary
      query={query}
      skeleton={skeleton}
      renderFallback={createScreenFallback(
        t('common.activityTypes.assessment'),
      )}
    >
      {attempt => <LoadedAttempt key={attempt.id} attempt={attempt} />}
    </QueryBoundary>
  );
}
