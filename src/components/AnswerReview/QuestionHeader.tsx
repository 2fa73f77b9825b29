import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuestionPrompt } from '../../services/api/schema';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { QuestionImageView } from '../QuestionImageView';
import { Text } from '../Text';

interface QuestionHeaderProps {
  question: QuestionPrompt;
  trailing?: ReactNode;
}

export function QuestionHeader({
  question,
  trailing,
}: QuestionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text variant="caption" color="secondaryText" style={styles.details}>
          {joinDetails(
            t('assessments.questionNumber', { number: question.order + 1 }),
            t(`assessments.types.${question.type}`),
            !trailing && t('assessments.points', { count: question.points }),
          )}
        </Text>
        {trailing}
      </View>
      <Text variant="label">{question.prompt}</Text>
      {question.image && <QuestionImageView url={question.image.url} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1 },
});
