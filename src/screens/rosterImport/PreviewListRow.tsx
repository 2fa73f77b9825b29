import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { PreviewRow, RowOutcome } from '../../services/api/schema';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/format';
import { describeRowErrors, findRowRole } from './rowText';

const TONES_BY_OUTCOME: Record<RowOutcome, Tone> = {
  newMember: 'green',
  newClassMember: 'indigo',
  newExternalId: 'teal',
  unchanged: 'neutral',
  rejected: 'red',
};

interface PreviewListRowProps {
  row: PreviewRow;
  onPress: () => void;
}

export function PreviewListRow({
  row,
  onPress,
}: PreviewListRowProps): ReactElement {
  const { t } = useTranslation();
  const role = findRowRole(row);
  return (
    <ListRow
      title={row.name || t('rosterImport.preview.noName')}
      subtitle={joinDetails(
        row.email,
        row.externalId &&
          t('rosterImport.preview.externalId', { externalId: row.externalId }),
      )}
      trailing={
        <Badge
          tone={TONES_BY_OUTCOME[row.outcome]}
          label={t(`rosterImport.outcomes.${row.outcome}`)}
        />
      }
      hasChevron={false}
      onPress={onPress}
    >
      <Text variant="caption" color="secondaryText" numberOfLines={2}>
        {joinDetails(
          t('rosterImport.line', { lineNumber: row.lineNumber }),
          role && t(`common.roles.${role}`),
          row.classCode,
        )}
      </Text>
      {row.errors.length > 0 && (
        <Text variant="smallLabel" tone="red">
          {describeRowErrors(row)}
        </Text>
      )}
    </ListRow>
  );
}
