import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useMembership, useSession } from '../../hooks/useSession';
import { joinDetails } from '../../utils/format';
import { MembershipSwitcher } from '../MembershipSwitcher';
import { Text } from '../Text';

interface OverlineProps {
  /** Replaces the school's name. For a group manager it marks a screen about the whole group. */
  text: string | undefined;
}

/** The line above a tab's title. It is a switcher whenever there is something to switch to. */
export function Overline({ text }: OverlineProps): ReactElement {
  const { t } = useTranslation();
  const { memberships } = useSession().account;
  const { school, schools, role } = useMembership();
  const activeSchool = useActiveSchool();
  const label = text ?? activeSchool.name;

  if (memberships.length > 1) {
    return (
      <MembershipSwitcher
        label={joinDetails(school?.name ?? label, t(`common.roles.${role}`))}
      />
    );
  }
  if (schools.length > 1 && text === undefined) {
    return <MembershipSwitcher label={label} />;
  }
  return (
    <Text variant="caption" color="secondaryText" numberOfLines={1}>
      {label}
    </Text>
  );
}
