import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Attempt } from '../../services/api/schema';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/format';
import { isAnswered } from '../../utils/questions';

interface QuestionOverviewProps {
  attempt: Attempt;
  currentIndex: number;
  onSelect: (index: number) => void;
}

export function QuestionOverview({
  attempt: { questions, answers, flaggedQuestionIds },
  currentIndex,
  onSelect,
}: QuestionOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const answeredCount = questions.filter(({ id }) =>
    isAnswered(answers[id]),
  ).length;
  return (
    <>
      <View style={styles.grid}>
        {questions.map(({ id }, index) => {
          const hasAnswer = isAnswered(answers[id]);
          const isFlagged = flaggedQuestionIds.includes(id);
          const backgroundColor = hasAnswer ? colors.text : colors.fill;
          return (
            <Touchable
              key={id}
              aria-label={joinDetails(
                t('assessments.questionNumber', { number: index + 1 }),
                t(
                  hasAnswer
                    ? 'assessments.taking.answered'
                    : 'assessments.notAnswered',
                ),
                isFlagged && t('assessments.taking.flagged'),
                index === currentIndex && t('study.current'),
              )}
              onPress={() => onSelect(index)}
              style={[
                styles.cell,
                {
                  backgroundColor,
                  borderColor:
                    index === currentIndex ? colors.accent : backgroundColor,
                },
              ]}
            >
              <Text variant="label" color={hasAnswer ? 'surface' : 'text'}>
                {index + 1}
              </Text>
              {isFlagged && (
                <View style={[styles.flag, { backgroundColor: colors.accent }]}>
                  <Flag
                    size={spacing.md}
                    color={colors.onAccent}
                    fill={colors.onAccent}
                  />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color="secondaryText">
        {joinDetails(
          t('assessments.taking.answeredCount', {
            answeredCount,
            total: questions.length,
          }),
          flaggedQuestionIds.length > 0 &&
            t('assessments.taking.flaggedCount', {
              count: flaggedQuestionIds.length,
            }),
        )}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  cell: {
    minWidth: sizes.button,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.control,
  },
  flag: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
});
