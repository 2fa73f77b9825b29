import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthLayout } from '../../components/AuthLayout';
import { AuthHeading } from '../../components/AuthLayout/AuthHeading';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { SubmitButton } from '../../components/SubmitButton';
import { useRequestEmailToken } from '../../hooks/queries/useSignIn';
import type { AuthScreenProps } from '../../navigation/AuthStack';
import { showErrorToast, showToast } from '../../store/toastStore';
import { EMAIL_INPUT_PROPS } from '../../utils/accountFields';
import { emailSchema } from '../../utils/validation';

const ICONS_BY_PURPOSE = {
  signUp: UserRoundPlus,
  passwordReset: KeyRound,
  newLink: KeyRound,
};

const requestSchema = z.object({ email: emailSchema });

/** Asks for the address to which the link of a sign-up or a password reset is mailed. */
export function EmailTokenRequestScreen({
  navigation,
  route,
}: AuthScreenProps<'EmailTokenRequest'>): ReactElement {
  const { purpose, email } = route.params;
  const { t } = useTranslation();
  const request = useRequestEmailToken(purpose);
  const resend = useRequestEmailToken(purpose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { email },
  });
  const submitForm = handleSubmit(values => request.mutate(values.email));

  function resendToken(recipient: string): void {
    resend.mutate(recipient, {
      onSuccess: () => showToast(t('auth.mailSent.resent')),
      onError: showErrorToast,
    });
  }

  if (request.isSuccess) {
    return (
      <AuthLayout hasBackButton>
        <AuthHeading
          icon={MailCheck}
          title={t('auth.mailSent.title')}
          message={t(`auth.${purpose}.sent`, { email: request.variables })}
        />
        <Button
          label={t('auth.backToSignIn')}
          onPress={() => navigation.goBack()}
        />
        <Button
          variant="secondary"
          label={t('auth.mailSent.resend')}
          isBusy={resend.isPending}
          onPress={() => resendToken(request.variables)}
        />
        <Button
          variant="plain"
          label={t('auth.mailSent.changeEmail')}
          onPress={request.reset}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout hasBackButton>
      <AuthHeading
        icon={ICONS_BY_PURPOSE[purpose]}
        title={t(`auth.${purpose}.title`)}
        message={t(`auth.${purpose}.message`)}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t('auth.sendLink')}
        mutation={request}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
