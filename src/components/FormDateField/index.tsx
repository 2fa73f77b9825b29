import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { DateField, type DateFieldProps } from '../DateField';

interface FormDateFieldProps<Values extends FieldValues> extends Omit<
  DateFieldProps,
  'value' | 'onChange'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `DateField` bound to a field of a react-hook-form form. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormDateFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
