import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AcceptedAnswers } from '../../../components/AnswerReview/AcceptedAnswers';
import { AnswerValue } from '../../../components/AnswerReview/AnswerValue';
import { PointsBadge } from '../../../components/AnswerReview/PointsBadge';
import { QuestionHeader } from '../../../components/AnswerReview/QuestionHeader';
import { TextField } from '../../../components/TextField';
import { TextLink } from '../../../components/TextLink';
import type { AnswerGrade, ReviewedAnswer } from '../../../services/api/schema';
import { spacing, useTheme } from '../../../theme';
import { MAX_COMMENT_LENGTH } from './FeedbackField';
import { LateAnswers } from './LateAnswers';
import { PointsField } from './PointsField';

interface AnswerGraderProps {
  submissionId: string;
  item: ReviewedAnswer;
  grade: AnswerGrade;
  points: number | null;
  onChange: (grade: AnswerGrade) => void;
}

export function AnswerGrader({
  submissionId,
  item,
  grade,
  points,
  onChange,
}: AnswerGraderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { question, autoPoints } = item;
  const [hasPointsField, setHasPointsField] = useState(
    autoPoints === null || grade.points !== null,
  );
  const [isEditingComment, setIsEditingComment] = useState(false);
  const hasCommentField = isEditingComment || Boolean(grade.comment);
  return (
    <View style={[styles.answer, { borderColor: colors.border }]}>
      <QuestionHeader
        question={question}
        trailing={
          autoPoints !== null && (
            <PointsBadge
              points={points ?? autoPoints}
              maxPoints={question.points}
            />
          )
        }
      />
      {item.lateAnswers.length > 0 ? (
        <LateAnswers submissionId={submissionId} item={item} />
      ) : (
        <AnswerValue question={question} value={item.value} />
      )}
      {autoPoints !== question.points && (
        <AcceptedAnswers question={question} answerKey={item.answerKey} />
      )}
      {hasPointsField && (
        <PointsField
          value={points}
          maxPoints={question.points}
          hint={
            autoPoints === null
              ? undefined
              : t('gradebook.autoPoints', { points: autoPoints })
          }
          // Choosing the automatic points removes the override, so that a regrade applies again.
          onChange={value =>
            onChange({ ...grade, points: value === autoPoints ? null : value })
          }
        />
      )}
      {hasCommentField && (
        <TextField
          multiline
          autoFocus={isEditingComment}
          onFocus={() => setIsEditingComment(true)}
          label={t('gradebook.comment', { number: question.order + 1 })}
          maxLength={MAX_COMMENT_LENGTH}
          value={grade.comment}
          onChangeText={comment => onChange({ ...grade, comment })}
        />
      )}
      <View style={styles.links}>
        {!hasPointsField && (
          <TextLink
            label={t('gradebook.changePoints')}
            onPress={() => setHasPointsField(true)}
          />
        )}
        {!hasCommentField && (
          <TextLink
            label={t('gradebook.addComment')}
            onPress={() => setIsEditingComment(true)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.md, paddingBottom: spacing.md, borderBottomWidth: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xl },
});
