import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { ResultSummary } from '../../services/api/schema';
import { getSubjectTone, spacing } from '../../theme';
import { formatScore, formatScorePercent } from '../../utils/scores';

interface ScoreMeterProps {
  result: ResultSummary;
  variant: 'title' | 'subtitle';
}

export function ScoreMeter({ result, variant }: ScoreMeterProps): ReactElement {
  return (
    <View style={styles.meter}>
      <View style={styles.figures}>
        <Text variant={variant}>{formatScorePercent(result.percent)}</Text>
        <Text
          variant={variant === 'title' ? 'heading' : 'caption'}
          color="secondaryText"
        >
          {formatScore(result.totalScore, result.maxScore)}
        </Text>
      </View>
      <ProgressBar
        percent={result.percent ?? 0}
        label={result.title}
        tone={getSubjectTone(result.schoolClass.subject)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
