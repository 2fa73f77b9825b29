import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/context';
import type { FieldProps } from '../Field';
import { PickerField } from '../PickerField';

export interface DateFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in the school's time zone. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = usePlatform();
  const dates = useDateFormatter();
  const picker = useDisclosure();

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? Calendar : Clock}
        valueText={mode === 'date' ? dates.formatDate(value) : value}
        onPress={picker.open}
      />
      <DatePicker
        isVisible={picker.isOpen}
        mode={mode}
        title={fieldProps.label}
        value={value}
        onCancel={picker.close}
        onConfirm={selectedValue => {
          picker.close();
          onChange(selectedValue);
        }}
      />
    </>
  );
}
