import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useSignIn } from '../../hooks/queries/useAccount';
import { spacing } from '../../theme';
import { emailSchema, translateIssue } from '../../utils/validation';
import { AuthLayout } from './AuthLayout';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, translateIssue('auth.signIn.passwordRequired')),
});

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(credentials => signIn.mutate(credentials));

  return (
    <AuthLayout>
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
        icon={Mail}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        icon={Lock}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={signIn.error} onRetry={submitForm} />
      <Button
        variant="accent"
        label={t('auth.signIn.submit')}
        isBusy={signIn.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
  appName: { marginTop: spacing.md },
});
