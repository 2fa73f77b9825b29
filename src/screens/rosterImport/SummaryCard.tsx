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
    newExternalIdCount,
    unchangedRowCount,
    rejectedRowCount,
  } = summary;
  const changes = [
    { key: 'newMembers', count: invitationCount + accessCodeCount },
    { key: 'newClassMembers', count: newClassMemberCount },
    { key: 'newExternalIds', count: newExternalIdCount },
  ] as const;
  const mainChange = changes.find(({ count }) => count > 0) ?? changes[0];
  const statistics = [
    { ...mainChange, tone: 'green' },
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
