import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/AuthLayout';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useSession } from '../../hooks/useSession';
import type { DeepLink } from '../../navigation/deepLinks';
import { EmailTokenBoundary } from './EmailTokenBoundary';
import { InvitationPrompt } from './InvitationPrompt';
import { SignOutPrompt } from './SignOutPrompt';

interface SignedInLinkScreenProps {
  route: { params: DeepLink };
}

/** Opens a mailed link or a scanned access code over a session, which ends only if its user agrees. */
export function SignedInLinkScreen({
  route,
}: SignedInLinkScreenProps): ReactElement {
  const link = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession().account;

  if (link.kind === 'accessCode') {
    return (
      <AuthLayout hasBackButton>
        <SignOutPrompt link={link} message={t('auth.switchUser.accessCode')} />
      </AuthLayout>
    );
  }
  return (
    <EmailTokenBoundary
      token={link.secret}
      invalidTokenActions={
        <>
          <Banner
            tone="indigo"
            icon={Info}
            message={t('auth.invalidLinkHint')}
          />
          <Button
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      {({ email, membershipId, schoolName }) =>
        membershipId && email === user?.email ? (
          <InvitationPrompt
            membershipId={membershipId}
            schoolName={schoolName}
          />
        ) : (
          <SignOutPrompt
            link={link}
            message={t('auth.switchUser.emailToken', { email })}
          />
        )
      }
    </EmailTokenBoundary>
  );
}
