import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScoreBadge } from '../../../components/ScoreBadge';
import { Section } from '../../../components/Section';
import { useAttemptSyncStatus } from '../../../hooks/queries/useAttempts';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type {
  AssessmentOverview,
  ResultSummary,
  SubmissionSummary,
} from '../../../services/api/schema';
import { joinDetails } from '../../../utils/format';

interface AttemptRowProps {
  attempt: SubmissionSummary;
  result: ResultSummary | undefined;
  isTimeUp: boolean;
}

function AttemptBadge({
  attempt,
  result,
  isTimeUp,
}: AttemptRowProps): ReactElement {
  const { t } = useTranslation();
  const syncStatus = useAttemptSyncStatus(attempt.id);
  if (result) {
    return <ScoreBadge percent={result.percent} />;
  }
  if (syncStatus === 'failed') {
    return <Badge tone="red" label={t('assessments.attempts.failed')} />;
  }
  if (syncStatus !== 'saved') {
    return <Badge tone="amber" label={t('assessments.attempts.pending')} />;
  }
  if (attempt.status !== 'inProgress') {
    return <Badge tone="indigo" label={t('assessments.attempts.submitted')} />;
  }
  return isTimeUp ? (
    <Badge tone="indigo" label={t('assessments.ended.timeUp')} />
  ) : (
    <Badge tone="teal" label={t('assessments.attempts.inProgress')} />
  );
}

function AttemptRow({
  attempt,
  result,
  isTimeUp,
}: AttemptRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  return (
    <ListRow
      title={t('assessments.attemptNumber', { number: attempt.attempt })}
      subtitle={joinDetails(
        dates.formatDateTime(attempt.submittedAt ?? attempt.startedAt),
        attempt.isLate && t('assessments.late'),
      )}
      trailing={
        <AttemptBadge attempt={attempt} result={result} isTimeUp={isTimeUp} />
      }
      onPress={
        result &&
        (() => navigation.navigate('Result', { submissionId: result.id }))
      }
    />
  );
}

interface AttemptsSectionProps {
  overview: AssessmentOverview;
  /** Whether the deadline of the attempt in progress has passed. */
  isTimeUp: boolean;
  /** Shown below the list. */
  children: ReactNode;
}

export function AttemptsSection({
  overview,
  isTimeUp,
  children,
}: AttemptsSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('assessments.attempts.title')}>
      <ListCard>
        {overview.attempts.map(attempt => (
          <AttemptRow
            key={attempt.id}
            attempt={attempt}
            result={overview.results.find(({ id }) => id === attempt.id)}
            isTimeUp={isTimeUp}
          />
        ))}
      </ListCard>
      {children}
    </Section>
  );
}
