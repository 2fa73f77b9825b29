import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { FieldProps } from '../Field';
import { OptionSheet } from '../OptionSheet';
import { PickerField } from '../PickerField';

const EMPTY_VALUE = '';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: { value: Value; label: string }[];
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
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label ?? emptyLabel}
        onPress={sheet.open}
      />
      <OptionSheet<Value | typeof EMPTY_VALUE>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        options={[{ value: EMPTY_VALUE, label: emptyLabel }, ...options]}
        value={value ?? EMPTY_VALUE}
        onChange={selectedValue => onChange(selectedValue || null)}
      />
    </>
  );
}
