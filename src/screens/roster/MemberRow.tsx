import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { MemberSummary } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { isInvited } from './memberFilters';
import { describeMember } from './rowContent';
import type { SelectionProps } from './selection';

interface MemberRowProps extends Pick<SelectionProps, 'onSelect'> {
  member: MemberSummary;
  showsRole?: boolean;
}

export function MemberRow({
  member,
  showsRole = false,
  onSelect,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const content = describeMember(member);
  return (
    <ListRow
      {...content}
      subtitle={joinDetails(
        showsRole && t(`common.roles.${member.role}`),
        content.subtitle,
      )}
      trailing={
        isInvited(member) && (
          <Badge tone="amber" label={t('roster.member.invited')} />
        )
      }
      hasChevron={!isInvited(member)}
      onPress={() => onSelect({ kind: 'member', id: member.id })}
    />
  );
}
