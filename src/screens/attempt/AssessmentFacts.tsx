import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Columns } from '../../components/Columns';
import { Text } from '../../components/Text';
import type { AssessmentOverview } from '../../services/api/schema';
import { radii, spacing, useTheme } from '../../theme';

function Fact({
  value,
  label,
}: {
  value: number | string;
  label: string;
}): ReactElement {
  return (
    <View accessible>
      <Text variant="title" color="onInverse" align="center">
        {value}
      </Text>
      <Text variant="caption" color="secondaryOnInverse" align="center">
        {label}
      </Text>
    </View>
  );
}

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
        <Fact
          value={questionCount}
          label={t('assessments.facts.questions', { count: questionCount })}
        />
        <Fact
          value={maxScore}
          label={t('assessments.facts.points', { count: maxScore })}
        />
        {timeLimitMin !== null && (
          <Fact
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
