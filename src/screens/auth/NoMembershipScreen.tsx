import { useMutation } from '@tanstack/react-query';
import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useSession } from '../../hooks/useSession';
import { AuthLayout } from './AuthLayout';

export function NoMembershipScreen(): ReactElement {
  const { t } = useTranslation();
  const { account, services } = useSession();
  const renewal = useMutation({ mutationFn: () => services.renewSession() });

  return (
    <AuthLayout>
      <EmptyState
        icon={School}
        title={t('auth.noMembership.title')}
        message={t('auth.noMembership.message', { email: account.user?.email })}
      >
        <Button
          label={t('auth.noMembership.checkAgain')}
          isBusy={renewal.isPending}
          onPress={renewal.mutate}
        />
        <Button
          variant="plain"
          label={t('settings.signOut')}
          onPress={() => services.signOut()}
        />
      </EmptyState>
    </AuthLayout>
  );
}
