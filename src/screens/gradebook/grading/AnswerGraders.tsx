import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type {
  ReviewedAnswer,
  SubmissionReview,
} from '../../../services/api/schema';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { formatScore, getScoreTone, sumPoints } from '../../../utils/scores';
import { AnswerGrader } from './AnswerGrader';
import {
  calculateScore,
  getGrade,
  getPoints,
  type GradeDraft,
} from './gradeDraft';

interface AnswerGradersProps {
  review: SubmissionReview;
  draft: GradeDraft;
  onChange: (draft: GradeDraft) => void;
}

function needsTeacher({ question, lateAnswers }: ReviewedAnswer): boolean {
  return question.type === 'long' || lateAnswers.length > 0;
}

/** Shows the answers that need the teacher, and folds the automatically graded ones into a summary. */
export function AnswerGraders({
  review,
  draft,
  onChange,
}: AnswerGradersProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(
    !review.items.some(needsTeacher),
  );
  const autoGraded = review.items.filter(
    ({ question }) => question.type !== 'long',
  );
  const score = calculateScore(autoGraded, draft) ?? 0;
  const maxScore = sumPoints(autoGraded.map(item => item.question.points));
  const tone = getScoreTone(maxScore > 0 ? (100 * score) / maxScore : null);
  const { foreground, background } = useTheme().tones[tone];
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <>
      {autoGraded.length > 0 && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.summary, { backgroundColor: background }]}
        >
          <ListChecks size={sizes.icon} color={foreground} />
          <Text variant="label" tone={tone} style={styles.summaryText}>
            {t('gradebook.autoGraded', { count: autoGraded.length })}
          </Text>
          <Text variant="label" tone={tone}>
            {formatScore(score, maxScore)}
          </Text>
          <Chevron size={sizes.icon} color={foreground} />
        </Touchable>
      )}
      {review.items
        .filter(
          item =>
            isExpanded ||
            needsTeacher(item) ||
            draft.grades?.[item.question.id],
        )
        .map(item => (
          <AnswerGrader
            key={item.question.id}
            submissionId={review.id}
            item={item}
            grade={getGrade(item, draft)}
            points={getPoints(item, draft)}
            onChange={grade =>
              onChange({
                ...draft,
                grades: { ...draft.grades, [grade.questionId]: grade },
              })
            }
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  summaryText: { flex: 1 },
});
