import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  initialValue: number | null;
  /** Called with null when the field is emptied. */
  onChange: (value: number | null) => void;
  max: number;
  decimalPlaces?: number;
}

/** A field for a number from 0 to `max`. It ignores a keystroke that would make it anything else. */
export function NumberField({
  initialValue,
  onChange,
  max,
  decimalPlaces = 0,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialValue ?? ''));
  const [isTooLarge, setIsTooLarge] = useState(false);
  const pattern = new RegExp(
    decimalPlaces > 0 ? `^\\d*([.,]\\d{0,${decimalPlaces}})?$` : '^\\d*$',
  );

  function changeText(newText: string): void {
    const value = Number(`0${newText.replace(',', '.')}`);
    setIsTooLarge(value > max);
    if (pattern.test(newText) && value <= max) {
      setText(newText);
      onChange(newText === '' ? null : value);
    }
  }

  return (
    <TextField
      {...fieldProps}
      selectTextOnFocus
      inputMode={decimalPlaces > 0 ? 'decimal' : 'numeric'}
      value={text}
      onChangeText={changeText}
      error={
        isTooLarge ? t('assessments.numberTooLarge', { max }) : fieldProps.error
      }
    />
  );
}
