import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../components/ActivityTile';
import { ListRow } from '../../components/ListRow';
import { ScoreBadge } from '../../components/ScoreBadge';
import type { ResultSummary } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { joinDetails } from '../../utils/format';
import { formatScore } from '../../utils/scores';

export function ResultRow({ result }: { result: ResultSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subject } = result.schoolClass;
  return (
    <ListRow
      leading={
        <ActivityTile type="assessment" tone={getSubjectTone(subject)} />
      }
      title={result.title}
      subtitle={joinDetails(
        subject,
        result.attempt > 1 &&
          t('assessments.attemptNumber', { number: result.attempt }),
        formatScore(result.totalScore, result.maxScore),
      )}
      trailing={<ScoreBadge percent={result.percent} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Result', { submissionId: result.id })}
    />
  );
}
