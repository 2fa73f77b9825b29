import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  type FieldPath,
  type FieldValues,
  FormProvider,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../services/api/ApiError';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { LeaveDialog } from '../LeaveDialog';
import { StackScreen } from '../Screen';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** The server errors that are shown under a field. Any other is shown above the form. */
  fieldsByErrorCode: Record<string, FieldPath<Values>>;
  onSubmit: (values: Values) => Promise<void>;
  children: ReactNode;
}

/** A screen that closes once `form` is saved, and asks before it closes with unsaved changes. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  fieldsByErrorCode,
  onSubmit,
  children,
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useActiveSchool();
  const { isDirty } = useFormState({ control: form.control });

  function findErrorField(error: unknown): FieldPath<Values> | undefined {
    return error instanceof ApiError
      ? fieldsByErrorCode[error.code]
      : undefined;
  }

  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: onSubmit,
    onError: submitError => {
      const field = findErrorField(submitError);
      if (field) {
        form.setError(
          field,
          { message: getErrorMessage(submitError) },
          { shouldFocus: true },
        );
      }
    },
  });
  const submitForm = form.handleSubmit(values => mutate(values));

  // An effect, so that the dialog below has stopped blocking the navigation.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <StackScreen
      title={title}
      subtitle={school.name}
      toolbar={
        !findErrorField(error) && (
          <ErrorBanner error={error} onRetry={submitForm} />
        )
      }
      mainAction={
        <Button
          variant="accent"
          label={t('common.save')}
          isBusy={isPending || isSuccess}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      <LeaveDialog isEnabled={isDirty && !isSuccess} />
    </StackScreen>
  );
}
