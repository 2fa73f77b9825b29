import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { AuthScreenProps } from '../../navigation/AuthStack';
import { AccessCodeSignInScreen } from './AccessCodeSignInScreen';
import { EmailTokenBoundary } from './EmailTokenBoundary';
import { RedemptionForm } from './RedemptionForm';

/** Opens a mailed link or a scanned access code while nobody is signed in. */
export function SignedOutLinkScreen({
  navigation,
  route,
}: AuthScreenProps<'DeepLink'>): ReactElement {
  const { kind, secret } = route.params;
  const { t } = useTranslation();

  function openPasswordReset(email: string): void {
    navigation.replace('EmailTokenRequest', {
      purpose: 'passwordReset',
      email,
    });
  }

  if (kind === 'accessCode') {
    return <AccessCodeSignInScreen key={secret} scannedCode={secret} />;
  }
  const invalidTokenActions = (
    <>
      <Button
        variant="accent"
        label={t('auth.newLink.title')}
        onPress={() =>
          navigation.replace('EmailTokenRequest', {
            purpose: 'newLink',
            email: '',
          })
        }
      />
      <Button
        variant="secondary"
        label={t('auth.backToSignIn')}
        onPress={() => navigation.popToTop()}
      />
    </>
  );
  return (
    <EmailTokenBoundary
      key={secret}
      token={secret}
      invalidTokenActions={invalidTokenActions}
    >
      {detail => (
        <>
          <RedemptionForm token={secret} detail={detail} />
          {detail.hasAccount && detail.membershipId !== null && (
            <Button
              variant="plain"
              label={t('auth.signIn.forgotPassword')}
              onPress={() => openPasswordReset(detail.email)}
            />
          )}
        </>
      )}
    </EmailTokenBoundary>
  );
}
