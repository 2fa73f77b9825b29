import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useChangePassword } from '../../hooks/queries/useAccount';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode } from '../../services/api/ApiError';
import { showToast } from '../../store/toastStore';
import {
  currentPasswordSchema,
  newPasswordSchema,
  PASSWORD_INPUT_PROPS,
} from '../../utils/accountFields';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordRow(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const change = useChangePassword();
  const { control, formState, handleSubmit, reset, setError, setFocus } =
    useForm({
      resolver: zodResolver(passwordChangeSchema),
      defaultValues: { currentPassword: '', newPassword: '' },
    });

  function closeSheet(): void {
    reset();
    change.reset();
    sheet.close();
  }

  const submitForm = handleSubmit(passwords =>
    change.mutate(passwords, {
      onSuccess: () => {
        showToast(t('settings.passwordChanged'));
        closeSheet();
      },
      onError: error => {
        if (hasErrorCode(error, 'incorrect_password')) {
          setError(
            'currentPassword',
            { message: getErrorMessage(error) },
            { shouldFocus: true },
          );
          change.reset();
        }
      },
    }),
  );

  return (
    <>
      <ListRow
        leading={<Tile icon={KeyRound} />}
        title={t('settings.changePassword')}
        onPress={sheet.open}
      />
      <FormSheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        title={t('settings.changePassword')}
        isDirty={formState.isDirty}
        mutation={change}
        onSubmit={submitForm}
      >
        <Text color="secondaryText">{t('settings.changePasswordMessage')}</Text>
        <FormTextField
          control={control}
          name="currentPassword"
          label={t('auth.currentPassword')}
          {...PASSWORD_INPUT_PROPS}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormTextField
          control={control}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
          {...PASSWORD_INPUT_PROPS}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </FormSheet>
    </>
  );
}
