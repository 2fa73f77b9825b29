import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import type { ResultSummary } from '../../services/api/schema';
import { spacing } from '../../theme';
import { FeedbackNote } from './FeedbackNote';
import { ResultRow } from './ResultRow';

const FEEDBACK_LINE_COUNT = 3;

export function ResultCard({
  result,
}: {
  result: ResultSummary;
}): ReactElement {
  return (
    <Card style={[styles.card, !result.feedback && styles.withoutFeedback]}>
      <ResultRow result={result} />
      <FeedbackNote
        text={result.feedback}
        numberOfLines={FEEDBACK_LINE_COUNT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  withoutFeedback: { paddingBottom: spacing.xs },
});
