import Plus from 'lucide-react-native/icons/plus';
import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/AuthLayout';
import { AuthHeading } from '../../components/AuthLayout/AuthHeading';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useAcceptInvitations } from '../../hooks/queries/useAccount';
import { useSession } from '../../hooks/useSession';
import type { AuthScreenProps } from '../../navigation/AuthStack';

export function NoMembershipScreen({
  navigation,
}: AuthScreenProps<'NoMembership'>): ReactElement {
  const { t } = useTranslation();
  const { account, services } = useSession();
  const acceptance = useAcceptInvitations();

  return (
    <AuthLayout
      footer={
        <Button
          variant="plain"
          label={t('settings.signOut')}
          onPress={() => services.signOut()}
        />
      }
    >
      <AuthHeading
        icon={School}
        title={t('auth.noMembership.title')}
        message={t('auth.noMembership.message', { email: account.user?.email })}
      />
      {account.canCreateOrganisation && (
        <Button
          variant="accent"
          icon={Plus}
          label={t('schools.onboarding.start')}
          onPress={() => navigation.navigate('Onboarding')}
        />
      )}
      <Button
        variant="secondary"
        label={t('auth.noMembership.checkAgain')}
        isBusy={acceptance.isPending}
        onPress={acceptance.mutate}
      />
      <ErrorBanner error={acceptance.error} />
      {acceptance.isSuccess && (
        <Banner tone="amber" message={t('auth.noMembership.noInvitation')} />
      )}
    </AuthLayout>
  );
}
