import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AcceptedAnswers } from '../../components/AnswerReview/AcceptedAnswers';
import { Button } from '../../components/Button';
import { ChipTabs } from '../../components/ChipTabs';
import { Columns } from '../../components/Columns';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme';
import { isChoiceType } from '../../utils/questions';
import {
  changeQuestionType,
  QUESTION_TYPES,
  type QuestionDraft,
} from './assessmentDraft';
import { CorrectionSheet } from './CorrectionSheet';
import { describeQuestion } from './describeAssessment';
import { OptionsField } from './OptionsField';
import { findQuestionErrors } from './questionErrors';
import { QuestionImageField } from './QuestionImageField';
import { ScoringFields } from './ScoringFields';
import type { AssessmentEditorState } from './useAssessmentEditor';

interface QuestionSheetProps {
  editor: AssessmentEditorState;
  question: QuestionDraft;
  /** A new question opens with the keyboard, and without errors for what is still to be typed. */
  isNew: boolean;
  onAddNext?: () => void;
  onClose: () => void;
}

export function QuestionSheet({
  editor,
  question,
  isNew,
  onAddNext,
  onClose,
}: QuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const correction = useDisclosure();
  const [validatedId, setValidatedId] = useState<string>();
  const index = editor.draft.questions.indexOf(question);
  const allErrors = findQuestionErrors(question);
  const errors = isNew && validatedId !== question.id ? {} : allErrors;

  function updateQuestion(changes: Partial<QuestionDraft>): void {
    editor.updateQuestion(question.id, changes);
  }

  function validateAndAddNext(): void {
    setValidatedId(question.id);
    if (!allErrors.prompt && !allErrors.answerKey) {
      onAddNext?.();
    }
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('assessments.questionNumber', { number: index + 1 })}
      subtitle={editor.isLocked ? describeQuestion(question) : undefined}
      footer={
        <Columns>
          {onAddNext && (
            <Button
              variant="secondary"
              label={t('assessmentBuilder.addNext')}
              onPress={validateAndAddNext}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </Columns>
      }
    >
      {!editor.isLocked && (
        <ChipTabs
          options={QUESTION_TYPES.map(value => ({
            value,
            label: t(`assessments.types.${value}`),
          }))}
          value={question.type}
          onChange={type => updateQuestion(changeQuestionType(question, type))}
        />
      )}
      <View key={question.id} style={styles.fields}>
        <TextField
          multiline
          autoFocus={isNew}
          label={t('assessmentBuilder.prompt')}
          maxLength={2000}
          value={question.prompt}
          error={errors.prompt}
          onChangeText={prompt => updateQuestion({ prompt })}
        />
        <QuestionImageField editor={editor} question={question} />
        {isChoiceType(question.type) && (
          <OptionsField
            question={question}
            isLocked={editor.isLocked}
            error={errors.answerKey}
            onChange={updateQuestion}
          />
        )}
        {editor.isLocked && !isChoiceType(question.type) && (
          <AcceptedAnswers
            question={{
              ...question,
              assessmentId: editor.assessmentId,
              order: index,
            }}
            answerKey={question}
          />
        )}
        {editor.isLocked ? (
          <Button
            variant="secondary"
            label={t('assessmentBuilder.correction.title')}
            onPress={correction.open}
          />
        ) : (
          <ScoringFields
            question={question}
            error={errors.answerKey}
            onChange={updateQuestion}
          />
        )}
      </View>
      {correction.isOpen && (
        <CorrectionSheet
          editor={editor}
          question={question}
          onClose={correction.close}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
