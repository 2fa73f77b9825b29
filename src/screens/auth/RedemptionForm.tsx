import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import School from 'lucide-react-native/icons/school';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthHeading } from '../../components/AuthLayout/AuthHeading';
import { FormTextField } from '../../components/FormTextField';
import { SubmitButton } from '../../components/SubmitButton';
import { useRedeemEmailToken } from '../../hooks/queries/useSignIn';
import type { EmailTokenDetail } from '../../services/api/schema';
import {
  currentPasswordSchema,
  NAME_INPUT_PROPS,
  nameSchema,
  newPasswordSchema,
  PASSWORD_INPUT_PROPS,
} from '../../utils/accountFields';

const VARIANTS = {
  signUp: { icon: UserRoundPlus, needsName: true, isNewPassword: true },
  passwordReset: { icon: KeyRound, needsName: false, isNewPassword: true },
  newInvitee: { icon: School, needsName: false, isNewPassword: true },
  existingInvitee: { icon: School, needsName: false, isNewPassword: false },
};

function getVariantName({
  membershipId,
  hasAccount,
}: EmailTokenDetail): keyof typeof VARIANTS {
  if (membershipId) {
    return hasAccount ? 'existingInvitee' : 'newInvitee';
  }
  return hasAccount ? 'passwordReset' : 'signUp';
}

interface RedemptionFormProps {
  token: string;
  detail: EmailTokenDetail;
}

/** Takes the password that a mailed link asks for, and signs its owner in. */
export function RedemptionForm({
  token,
  detail,
}: RedemptionFormProps): ReactElement {
  const { t } = useTranslation();
  const variantName = getVariantName(detail);
  const { icon, needsName, isNewPassword } = VARIANTS[variantName];
  const redemption = useRedeemEmailToken(detail);
  const schema = z.object({
    name: needsName ? nameSchema : z.string(),
    password: isNewPassword ? newPasswordSchema : currentPasswordSchema,
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', password: '' },
  });
  const submitForm = handleSubmit(({ name, password }) =>
    redemption.mutate({ token, password, name: needsName ? name : null }),
  );

  return (
    <>
      <AuthHeading
        icon={icon}
        title={t(`auth.redemption.${variantName}.title`, {
          school: detail.schoolName,
        })}
        message={t(`auth.redemption.${variantName}.message`, {
          email: detail.email,
        })}
      />
      {needsName && (
        <FormTextField
          control={control}
          name="name"
          label={t('auth.name')}
          icon={UserRound}
          {...NAME_INPUT_PROPS}
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        label={t(isNewPassword ? 'auth.newPassword' : 'auth.currentPassword')}
        hint={isNewPassword ? t('auth.passwordHint') : undefined}
        {...PASSWORD_INPUT_PROPS}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t(`auth.redemption.${variantName}.submit`)}
        mutation={redemption}
        onPress={submitForm}
      />
    </>
  );
}
