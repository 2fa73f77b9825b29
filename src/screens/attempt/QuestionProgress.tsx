import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attempt } from '../../services/api/schema';
import { radii, spacing, useTheme } from '../../theme';
import { isAnswered } from '../../utils/questions';

const MAX_SPACED_SEGMENT_COUNT = 30;

interface QuestionProgressProps {
  attempt: Attempt;
  currentIndex: number;
}

/** One segment per question. The overview gives screen readers the same information. */
export function QuestionProgress({
  attempt: { questions, answers },
  currentIndex,
}: QuestionProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.row,
        questions.length <= MAX_SPACED_SEGMENT_COUNT && styles.spaced,
      ]}
    >
      {questions.map(({ id }, index) => (
        <View
          key={id}
          style={[
            styles.segment,
            {
              backgroundColor: isAnswered(answers[id])
                ? colors.text
                : colors.border,
            },
            index === currentIndex && { backgroundColor: colors.accent },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  spaced: { gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
