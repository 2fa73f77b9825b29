import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { getOptionLetter, toggleOption } from '../../utils/questions';
import {
  createOption,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
} from './assessmentDraft';
import type { QuestionFieldProps } from './types';

interface OptionsFieldProps extends QuestionFieldProps {
  isLocked: boolean;
}

export function OptionsField({
  question: { type, options, correct },
  isLocked,
  error,
  onChange,
}: OptionsFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);

  function changeText(optionId: string, text: string): void {
    onChange({
      options: options.map(option =>
        option.id === optionId ? { ...option, text } : option,
      ),
    });
  }

  return (
    <Field
      label={t(
        isLocked
          ? 'assessmentBuilder.options'
          : 'assessmentBuilder.optionsToTick',
      )}
      error={error}
    >
      {options.map((option, index) => {
        const letter = getOptionLetter(index);
        const isLast = index === options.length - 1;
        return (
          <View key={option.id} style={styles.row}>
            <CorrectOptionToggle
              role={type === 'mcq' ? 'radio' : 'checkbox'}
              aria-label={t('assessmentBuilder.markCorrect', { letter })}
              isSelected={correct.includes(option.id)}
              disabled={isLocked}
              onPress={() =>
                onChange({ correct: toggleOption(type, correct, option.id) })
              }
            />
            <View style={styles.text}>
              <TextField
                isLabelHidden
                ref={input => {
                  inputs.current[index] = input;
                }}
                label={t('assessmentBuilder.option', { letter })}
                placeholder={t('assessmentBuilder.option', { letter })}
                maxLength={300}
                returnKeyType={isLast ? 'done' : 'next'}
                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                value={option.text}
                onChangeText={text => changeText(option.id, text)}
                onSubmitEditing={() => inputs.current[index + 1]?.focus()}
                action={
                  !isLocked &&
                  options.length > MIN_OPTION_COUNT && (
                    <IconButton
                      variant="plain"
                      icon={X}
                      label={t('assessmentBuilder.removeOption', { letter })}
                      onPress={() =>
                        onChange({
                          options: options.filter(other => other !== option),
                        })
                      }
                    />
                  )
                }
              />
            </View>
          </View>
        );
      })}
      {!isLocked && options.length < MAX_OPTION_COUNT && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('assessmentBuilder.addOption')}
          onPress={() => onChange({ options: [...options, createOption()] })}
        />
      )}
    </Field>
  );
}

function CorrectOptionToggle({
  isSelected,
  ...props
}: TouchableProps & { isSelected: boolean }): ReactElement {
  const { colors, tones } = useTheme();
  const selectedColor = tones.green.foreground;
  return (
    <Touchable {...props} aria-checked={isSelected} style={styles.toggle}>
      <View
        style={[
          styles.mark,
          props.role === 'radio' && styles.round,
          isSelected
            ? { backgroundColor: selectedColor, borderColor: selectedColor }
            : { borderColor: colors.unchecked },
        ]}
      >
        {isSelected && (
          <Check size={spacing.lg} strokeWidth={3} color={colors.surface} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
  mark: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: spacing.sm,
  },
  round: { borderRadius: radii.pill },
});
