import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerField } from '../../components/AnswerField';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/NumberField';
import { MAX_OPTION_COUNT } from './assessmentDraft';
import type { QuestionFieldProps } from './types';

const MAX_POINTS = 1000;
const MAX_TOLERANCE = 1_000_000_000;

/** A question's points, and the accepted answers and tolerance of the types that have them. */
export function ScoringFields({
  question,
  error,
  onChange,
}: QuestionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { type } = question;
  const answers = question.correct.length > 0 ? question.correct : [''];
  return (
    <>
      {(type === 'short' || type === 'numeric') && (
        <View>
          <Field
            label={t('assessmentBuilder.acceptedAnswers')}
            hint={
              type === 'short' ? t('assessmentBuilder.shortHint') : undefined
            }
            error={error}
          >
            {answers.map((answer, index) => (
              <AnswerField
                key={index}
                isLabelHidden
                type={type}
                label={t('assessmentBuilder.acceptedAnswer', {
                  number: index + 1,
                })}
                value={answer}
                onChangeText={text =>
                  onChange({
                    correct: answers.map((other, otherIndex) =>
                      otherIndex === index ? text : other,
                    ),
                  })
                }
                action={
                  answers.length > 1 && (
                    <IconButton
                      variant="plain"
                      icon={X}
                      label={t('assessmentBuilder.removeAnswer', {
                        number: index + 1,
                      })}
                      onPress={() =>
                        onChange({
                          correct: answers.filter(
                            (_, otherIndex) => otherIndex !== index,
                          ),
                        })
                      }
                    />
                  )
                }
              />
            ))}
          </Field>
          {answers.length < MAX_OPTION_COUNT && (
            <Button
              variant="plain"
              icon={Plus}
              label={t('assessmentBuilder.addAnswer')}
              onPress={() => onChange({ correct: [...answers, ''] })}
            />
          )}
        </View>
      )}
      <Columns>
        <NumberField
          label={t('assessmentBuilder.points')}
          placeholder="0"
          max={MAX_POINTS}
          decimalPlaces={2}
          initialValue={question.points}
          onChange={points => onChange({ points: points ?? 0 })}
        />
        {type === 'numeric' && (
          <NumberField
            label={t('assessmentBuilder.tolerance')}
            placeholder={t('assessmentBuilder.exact')}
            max={MAX_TOLERANCE}
            decimalPlaces={6}
            initialValue={question.tolerance}
            onChange={tolerance => onChange({ tolerance })}
          />
        )}
      </Columns>
    </>
  );
}
