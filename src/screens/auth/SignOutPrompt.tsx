import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthHeading } from '../../components/AuthLayout/AuthHeading';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/SubmitButton';
import { useSession } from '../../hooks/useSession';
import { useSyncEntries } from '../../hooks/useSyncQueue';
import type { DeepLink } from '../../navigation/deepLinks';
import { navigateWhenReady } from '../../store/navigationStore';

interface SignOutPromptProps {
  /** Opened again after the sign-out. */
  link: DeepLink;
  message: string;
}

export function SignOutPrompt({
  link,
  message,
}: SignOutPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, membership, services } = useSession();
  const hasPendingEntries = useSyncEntries(entries => entries.length > 0);
  const signOut = useMutation({
    mutationFn: () => services.signOut(),
    onSettled: () => navigateWhenReady('DeepLink', link),
  });
  const name = membership?.displayName ?? account.user?.name;

  return (
    <>
      <AuthHeading
        icon={UsersRound}
        title={t('auth.switchUser.title', { name })}
        message={message}
      />
      {hasPendingEntries && (
        <Banner tone="amber" message={t('settings.signOutPendingMessage')} />
      )}
      <SubmitButton
        label={t('auth.switchUser.confirm')}
        mutation={signOut}
        onPress={signOut.mutate}
      />
      <Button
        variant="secondary"
        label={t('auth.switchUser.cancel')}
        onPress={() => navigation.goBack()}
      />
    </>
  );
}
