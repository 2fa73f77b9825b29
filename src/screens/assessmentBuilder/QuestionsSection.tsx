import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { Section } from '../../components/Section';
import type { QuestionType } from '../../services/api/schema';
import { spacing } from '../../theme';
import {
  buildQuestionContent,
  createQuestionDraft,
  MAX_QUESTION_COUNT,
  QUESTION_TYPES,
  type QuestionDraft,
} from './assessmentDraft';
import { QuestionList } from './QuestionList';
import { QuestionSheet } from './QuestionSheet';
import type { AssessmentEditorState } from './useAssessmentEditor';

const ICONS_BY_TYPE: Record<QuestionType, LucideIcon> = {
  mcq: CircleDot,
  multi: SquareCheck,
  short: TextCursorInput,
  numeric: Hash,
  long: NotebookPen,
};

export function QuestionsSection({
  editor,
}: {
  editor: AssessmentEditorState;
}): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ id: string; isNew: boolean }>();
  const { questions } = editor.draft;
  const openedQuestion = questions.find(({ id }) => id === opened?.id);
  const canAdd = !editor.isLocked && questions.length < MAX_QUESTION_COUNT;

  function addQuestion(type: QuestionType, points?: number): void {
    const question = createQuestionDraft(type, points);
    editor.insertQuestion(questions.length, question);
    setOpened({ id: question.id, isNew: true });
  }

  function closeQuestion(question: QuestionDraft): void {
    const { prompt, options, correct, imageId } =
      buildQuestionContent(question);
    const hasContent =
      prompt.trim() ||
      options.length ||
      correct.length ||
      imageId ||
      editor.uploads[question.id];
    if (opened?.isNew && !hasContent) {
      editor.removeQuestion(question.id);
    }
    setOpened(undefined);
  }

  return (
    <Section title={t('assessmentBuilder.questions')}>
      {questions.length === 0 ? (
        <EmptyState
          isCompact
          icon={ListChecks}
          title={t('assessmentBuilder.empty')}
          message={t('assessmentBuilder.emptyMessage')}
        />
      ) : (
        <QuestionList
          editor={editor}
          onOpen={id => setOpened({ id, isNew: false })}
        />
      )}
      {canAdd && (
        <Field label={t('assessmentBuilder.addQuestion')}>
          <View style={styles.types}>
            {QUESTION_TYPES.map(type => (
              <Chip
                key={type}
                icon={ICONS_BY_TYPE[type]}
                label={t(`assessments.types.${type}`)}
                onPress={() => addQuestion(type)}
              />
            ))}
          </View>
        </Field>
      )}
      {opened && openedQuestion && (
        <QuestionSheet
          editor={editor}
          question={openedQuestion}
          isNew={opened.isNew}
          onAddNext={
            canAdd
              ? () => addQuestion(openedQuestion.type, openedQuestion.points)
              : undefined
          }
          onClose={() => closeQuestion(openedQuestion)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
