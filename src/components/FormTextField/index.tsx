import type { ReactElement } from 'react';
import {
  type Control,
  Controller,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
