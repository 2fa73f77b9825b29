import type { ReactElement } from 'react';

import type { FieldProps } from '../Field';
import type { Option } from '../OptionSheet';
import { PickerField } from '../PickerField';
import { Select } from '../Select';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  /** The label of the option that stands for null. */
  emptyLabel: string;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A field that picks one of `options`, or none, from a sheet. */
export function SelectField<Value extends string>({
  options,
  emptyLabel,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  return (
    <Select
      title={fieldProps.label}
      options={[{ value: null, label: emptyLabel }, ...options]}
      value={value}
      onChange={onChange}
      renderTrigger={(label, openSheet) => (
        <PickerField {...fieldProps} valueText={label} onPress={openSheet} />
      )}
    />
  );
}
