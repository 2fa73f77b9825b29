import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import type { ImportSummary } from '../../services/api/schema';

export function SummaryCard({
  summary,
}: {
  summary: ImportSummary;
}): ReactElement {
  const { t } = useTranslation();
  const {
    invitationCount,
    accessCodeCount,
    newClassMemberCount,
    unchangedRowCount,
    rejectedRowCount,
  } = summary;
  const newMemberCount = invitationCount + accessCodeCount;
  const changesOnlyClasses = newMemberCount === 0 && newClassMemberCount > 0;
  const statistics = [
    {
      key: changesOnlyClasses ? 'newClassMembers' : 'newMembers',
      count: changesOnlyClasses ? newClassMemberCount : newMemberCount,
      tone: 'green',
    },
    { key: 'unchangedRows', count: unchangedRowCount, tone: 'neutral' },
    { key: 'rejectedRows', count: rejectedRowCount, tone: 'red' },
  ] as const;

  return (
    <Card>
      <Columns>
        {statistics.map(({ key, count, tone }) => (
          <Statistic
            key={key}
            value={count}
            label={t(`rosterImport.summary.${key}`)}
            tone={count > 0 ? tone : 'neutral'}
          />
        ))}
      </Columns>
      <Text
        aria-live="polite"
        variant="caption"
        color="secondaryText"
        align="center"
      >
        {rejectedRowCount > 0
          ? t('rosterImport.summary.skipped', { count: rejectedRowCount })
          : t('rosterImport.summary.notSaved')}
      </Text>
    </Card>
  );
}
