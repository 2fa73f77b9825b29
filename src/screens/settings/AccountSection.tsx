import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { RenameRow } from '../../components/RenameRow';
import { Section } from '../../components/Section';
import { useUpdateProfile } from '../../hooks/queries/useAccount';
import { useMembership, useSession } from '../../hooks/useSession';
import { PasswordRow } from './PasswordRow';
import { SignOutOtherDevicesRow } from './SignOutOtherDevicesRow';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession().account;
  const { role, displayName } = useMembership();
  const profileUpdate = useUpdateProfile();
  return (
    <Section title={t('settings.account')}>
      <ListCard>
        {role !== 'student' && (
          <RenameRow
            icon={UserRound}
            label={t('auth.name')}
            name={displayName}
            mutation={profileUpdate}
          />
        )}
        {user && <PasswordRow />}
        <SignOutOtherDevicesRow />
        <SignOutRow />
      </ListCard>
    </Section>
  );
}
