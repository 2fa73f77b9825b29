import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';

import type { QuestionType } from '../../services/api/schema';
import { isNumber } from '../../utils/numbers';
import { TextField, type TextFieldProps } from '../TextField';

type TypedQuestionType = Exclude<QuestionType, 'mcq' | 'multi'>;

const INPUT_PROPS_BY_TYPE: Record<TypedQuestionType, TextInputProps> = {
  short: { maxLength: 300, autoCapitalize: 'none' },
  numeric: {
    maxLength: 100,
    // The number pads of iOS have no minus key.
    keyboardType: Platform.select({
      ios: 'numbers-and-punctuation',
      default: 'numeric',
    }),
  },
  long: { maxLength: 10_000, multiline: true },
};

interface AnswerFieldProps extends TextFieldProps {
  type: TypedQuestionType;
  value: string;
}

/** A field for a student's answer or an accepted one. The keyboard must not alter or suggest either. */
export function AnswerField({
  type,
  ...fieldProps
}: AnswerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, hint } = fieldProps;
  const isUnreadable =
    type === 'numeric' && value.trim() !== '' && !isNumber(value);
  return (
    <TextField
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      {...INPUT_PROPS_BY_TYPE[type]}
      {...fieldProps}
      hint={isUnreadable ? t('assessments.notANumber') : hint}
    />
  );
}
