import { zodResolver } from '@hookform/resolvers/zod';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import { AuthLayout } from '../../components/AuthLayout';
import { AuthHeading } from '../../components/AuthLayout/AuthHeading';
import { FormTextField } from '../../components/FormTextField';
import { SubmitButton } from '../../components/SubmitButton';
import { useAccessCodeSignIn } from '../../hooks/queries/useSignIn';
import { translateIssue } from '../../utils/validation';

const CODE_LENGTH = 12;

const accessCodeSchema = z.object({
  code: z
    .string()
    .refine(
      code => code.replace(/[^0-9a-z]/gi, '').length === CODE_LENGTH,
      translateIssue('auth.accessCode.incomplete'),
    ),
});

interface AccessCodeSignInScreenProps {
  /** The code of a scanned link, which is submitted at once. */
  scannedCode?: string;
}

export function AccessCodeSignInScreen({
  scannedCode,
}: AccessCodeSignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useAccessCodeSignIn();
  const { mutate: submitCode } = signIn;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accessCodeSchema),
    defaultValues: { code: scannedCode ?? '' },
  });
  const submitForm = handleSubmit(credentials => submitCode(credentials));

  useEffect(() => {
    if (scannedCode) {
      submitCode({ code: scannedCode });
    }
  }, [scannedCode, submitCode]);

  return (
    <AuthLayout hasBackButton>
      <AuthHeading
        icon={IdCard}
        title={t('auth.accessCode.title')}
        message={t('auth.accessCode.message')}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('auth.accessCode.label')}
        icon={KeyRound}
        placeholder="XXXX-XXXX-XXXX"
        autoFocus={!scannedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // A Latin keyboard that does not suggest this code to the tablet's next user.
        keyboardType={Platform.select({
          ios: 'ascii-capable',
          android: 'visible-password',
        })}
        maxLength={2 * CODE_LENGTH}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t('auth.signIn.submit')}
        mutation={signIn}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
