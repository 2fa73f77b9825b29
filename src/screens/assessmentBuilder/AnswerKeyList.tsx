import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AcceptedAnswers } from '../../components/AnswerReview/AcceptedAnswers';
import { AnswerValue } from '../../components/AnswerReview/AnswerValue';
import { QuestionHeader } from '../../components/AnswerReview/QuestionHeader';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type {
  AssessmentDetail,
  QuestionDetail,
} from '../../services/api/schema';
import { spacing } from '../../theme';
import { describeRules } from '../../utils/describeRules';

function renderQuestion(question: QuestionDetail): ReactElement {
  return (
    <Card style={styles.card}>
      <QuestionHeader question={question} />
      {question.options.length > 0 && (
        <AnswerValue
          question={question}
          value={question.options.map(({ id }) => id)}
        />
      )}
      <AcceptedAnswers question={question} answerKey={question} />
    </Card>
  );
}

/** The questions with their answers, for a teacher who reads and does not edit. */
export function AnswerKeyList({
  assessment,
}: {
  assessment: AssessmentDetail;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenList
      isNarrow
      isCard={false}
      items={assessment.questions}
      getKey={({ id }) => id}
      renderRow={renderQuestion}
      header={
        <Section
          title={t('assessmentBuilder.questions')}
          trailing={
            <Text variant="caption" color="secondaryText">
              {describeRules(assessment)}
            </Text>
          }
        >
          <Text variant="caption" color="secondaryText">
            {t('assessmentBuilder.readOnlyHint')}
          </Text>
        </Section>
      }
      emptyState={
        <EmptyState
          isCompact
          icon={ListChecks}
          title={t('assessmentBuilder.empty')}
          message={t('plans.preview.noContentMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
