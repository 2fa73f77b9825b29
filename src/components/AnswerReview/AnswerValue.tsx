import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuestionPrompt } from '../../services/api/schema';
import { radii, spacing, type Tone, useTheme } from '../../theme';
import { isAnswered } from '../../utils/questions';
import { Text } from '../Text';
import { formatValue } from './formatValue';

interface AnswerValueProps {
  question: QuestionPrompt;
  value: string[];
  label?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function AnswerValue({
  question,
  value,
  label,
  tone = 'neutral',
  children,
}: AnswerValueProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: tones[tone].background }]}>
      {label ? (
        <Text variant="badge" tone={tone}>
          {label}
        </Text>
      ) : null}
      {isAnswered(value) ? (
        <Text selectable variant="reading">
          {formatValue(question, value).join('\n')}
        </Text>
      ) : (
        <Text variant="reading" color="secondaryText">
          {t('assessments.notAnswered')}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radii.control },
});
