import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { selectMembership } from '../../store/sessionStore';
import { getStableTone } from '../../theme';
import { OptionSheet } from '../OptionSheet';
import type { SheetControlProps } from '../Sheet';
import { Tile } from '../Tile';

export function MembershipSheet(props: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const choices = session.account.memberships.flatMap(membership =>
    membership.schools.map(school => ({ membership, school })),
  );

  function selectChoice(index: number): void {
    const choice = choices[index];
    if (choice) {
      selectMembership(choice.membership.id, choice.school.id);
    }
  }

  return (
    <OptionSheet
      {...props}
      title={t('schools.switcher.title')}
      options={choices.map(({ membership, school }, index) => ({
        value: index,
        label: school.name,
        description: t(`common.roles.${membership.role}`),
        leading: <Tile icon={School} tone={getStableTone(school.name)} />,
      }))}
      value={choices.findIndex(
        ({ membership, school }) =>
          membership.id === session.membership?.id &&
          school.id === session.school?.id,
      )}
      onChange={selectChoice}
    />
  );
}
