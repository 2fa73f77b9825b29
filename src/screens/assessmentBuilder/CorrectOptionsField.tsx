import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { ListCard } from '../../components/ListCard';
import { OptionRow } from '../../components/OptionRow';
import { toggleOption } from '../../utils/questions';
import type { QuestionFieldProps } from './types';

/** Chooses the answer key among options whose text is fixed. */
export function CorrectOptionsField({
  question: { type, options, correct },
  error,
  onChange,
}: QuestionFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      label={t('assessments.correctAnswer', { count: correct.length })}
      error={error}
    >
      <ListCard>
        {options.map(({ id, text }) => (
          <OptionRow
            key={id}
            role={type === 'mcq' ? 'radio' : 'checkbox'}
            title={text}
            isSelected={correct.includes(id)}
            onPress={() =>
              onChange({ correct: toggleOption(type, correct, id) })
            }
          />
        ))}
      </ListCard>
    </Field>
  );
}
