import { zodResolver } from '@hookform/resolvers/zod';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AuthLayout } from '../../components/AuthLayout';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Logo } from '../../components/Logo';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import {
  type EmailTokenPurpose,
  useSignIn,
} from '../../hooks/queries/useSignIn';
import type { AuthScreenProps } from '../../navigation/AuthStack';
import { spacing } from '../../theme';
import {
  currentPasswordSchema,
  EMAIL_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from '../../utils/accountFields';
import { emailSchema } from '../../utils/validation';
import { LanguageToggle } from './LanguageToggle';

const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(credentials => signIn.mutate(credentials));

  function openTokenRequest(purpose: EmailTokenPurpose): void {
    navigation.navigate('EmailTokenRequest', {
      purpose,
      email: getValues('email'),
    });
  }

  const footer = (
    <View style={styles.signUp}>
      <Text variant="caption" color="secondaryText">
        {t('auth.signIn.signUpPrompt')}
      </Text>
      <TextLink
        color="text"
        label={t('auth.signUp.title')}
        onPress={() => openTokenRequest('signUp')}
      />
    </View>
  );

  return (
    <AuthLayout header={<LanguageToggle />} footer={footer}>
      <View style={styles.brand}>
        <Logo size={84} />
        <Text role="heading" variant="title" style={styles.appName}>
          {t('common.appName')}
        </Text>
        <Text color="secondaryText" align="center">
          {t('auth.signIn.tagline')}
        </Text>
      </View>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <View style={styles.forgotPassword}>
        <TextLink
          color="text"
          label={t('auth.signIn.forgotPassword')}
          onPress={() => openTokenRequest('passwordReset')}
        />
      </View>
      <SubmitButton
        label={t('auth.signIn.submit')}
        mutation={signIn}
        onPress={submitForm}
      />
      <Button
        variant="secondary"
        icon={IdCard}
        label={t('auth.accessCode.title')}
        onPress={() => navigation.navigate('AccessCodeSignIn')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  appName: { marginTop: spacing.sm },
  forgotPassword: { alignItems: 'flex-end' },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
