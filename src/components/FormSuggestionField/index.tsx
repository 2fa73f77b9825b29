import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { FieldProps } from '../Field';
import { SuggestionField } from '../SuggestionField';

interface FormSuggestionFieldProps<
  Values extends FieldValues,
> extends FieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  suggestions: string[] | undefined;
}

/** A `SuggestionField` bound to a field of a react-hook-form form. */
export function FormSuggestionField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormSuggestionFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SuggestionField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
