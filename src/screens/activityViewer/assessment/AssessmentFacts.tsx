import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Columns } from '../../../components/Columns';
import { Statistic } from '../../../components/Statistic';
import type { AssessmentOverview } from '../../../services/api/schema';
import { radii, spacing, useTheme } from '../../../theme';

export function AssessmentFacts({
  overview: { questionCount, maxScore, timeLimitMin },
}: {
  overview: AssessmentOverview;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.inverseSurface }]}>
      <Columns>
        <Statistic
          isOnInverseSurface
          value={questionCount}
          label={t('assessments.facts.questions', { count: questionCount })}
        />
        <Statistic
          isOnInverseSurface
          value={maxScore}
          label={t('assessments.facts.points', { count: maxScore })}
        />
        {timeLimitMin !== null && (
          <Statistic
            isOnInverseSurface
            value={timeLimitMin}
            label={t('assessments.facts.minutes', { count: timeLimitMin })}
          />
        )}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
  },
});
