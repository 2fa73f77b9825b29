import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { selectMembership } from '../../store/sessionStore';
import { getStableTone } from '../../theme/tones';
import { OptionRow } from '../OptionRow';
import { Sheet, type SheetControlProps } from '../Sheet';
import { Tile } from '../Tile';

export function MembershipSheet({
  isOpen,
  onClose,
}: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('schools.switcher.title')}
    >
      <View role="radiogroup">
        {session.account.memberships.flatMap(membership =>
          membership.schools.map(school => (
            <OptionRow
              key={`${membership.id}:${school.id}`}
              role="radio"
              leading={<Tile icon={School} tone={getStableTone(school.name)} />}
              title={school.name}
              subtitle={t(`common.roles.${membership.role}`)}
              isSelected={
                membership.id === session.membership?.id &&
                school.id === session.school?.id
              }
              onPress={() => {
                onClose();
                selectMembership(membership.id, school.id);
              }}
            />
          )),
        )}
      </View>
    </Sheet>
  );
}
