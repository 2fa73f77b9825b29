import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { MemberSummary } from '../../services/api/schema';
import { isInvited } from './memberFilters';
import { describeMember } from './rowContent';
import type { SelectionProps } from './selection';

interface MemberRowProps extends Pick<SelectionProps, 'onSelect'> {
  member: MemberSummary;
  showsRole?: boolean;
  isSelected?: boolean;
}

/** Memoised, so that scrolling a long list renders only the rows that it adds. */
export const MemberRow = memo(function MemberRow({
  member,
  showsRole = false,
  isSelected,
  onSelect,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...describeMember(member)}
      trailing={
        isInvited(member) && (
          <Badge tone="amber" label={t('roster.member.invited')} />
        )
      }
      hasChevron={!isInvited(member)}
      isSelected={isSelected}
      onPress={() => onSelect({ kind: 'member', id: member.id })}
    >
      {showsRole && (
        <Text variant="smallLabel">{t(`common.roles.${member.role}`)}</Text>
      )}
    </ListRow>
  );
});
