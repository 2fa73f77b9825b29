import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryBoundary } from '../../../components/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useReview } from '../../../hooks/queries/useReviews';
import { sizes, spacing } from '../../../theme';
import { GradeForm, type GradeFormProps } from './GradeForm';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={sizes.field} />
    <SkeletonBlock width="70%" />
    <SkeletonBlock height={2 * sizes.field} />
    <SkeletonBlock height={sizes.field} />
  </Skeleton>
);

interface SubmissionGraderProps extends Omit<GradeFormProps, 'review'> {
  submissionId: string;
}

export function SubmissionGrader({
  submissionId,
  ...formProps
}: SubmissionGraderProps): ReactElement {
  return (
    <QueryBoundary
      query={useReview(submissionId)}
      skeleton={skeleton}
      renderFallback={fallback => (
        <ScrollView contentContainerStyle={styles.fallback}>
          {fallback}
        </ScrollView>
      )}
    >
      {review => <GradeForm {...formProps} review={review} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
