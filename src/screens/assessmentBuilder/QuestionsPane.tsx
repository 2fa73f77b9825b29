import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { TypeGrid } from '../../components/TypeGrid';
import type { QuestionType } from '../../services/api/schema';
import type { Tone } from '../../theme';
import {
  createQuestionDraft,
  isQuestionBlank,
  MAX_QUESTION_COUNT,
  QUESTION_TYPES,
  type QuestionDraft,
} from './assessmentDraft';
import { QuestionList } from './QuestionList';
import { QuestionSheet } from './QuestionSheet';
import type { AssessmentEditorState } from './useAssessmentEditor';

const APPEARANCE_BY_TYPE: Record<
  QuestionType,
  { icon: LucideIcon; tone: Tone }
> = {
  mcq: { icon: CircleDot, tone: 'indigo' },
  multi: { icon: SquareCheck, tone: 'teal' },
  short: { icon: TextCursorInput, tone: 'green' },
  numeric: { icon: Hash, tone: 'coral' },
  long: { icon: NotebookPen, tone: 'amber' },
};

export function QuestionsPane({
  editor,
}: {
  editor: AssessmentEditorState;
}): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ id: string; isNew: boolean }>();
  const { questions } = editor.draft;
  const selectedQuestion = questions.find(({ id }) => id === selection?.id);
  const canAdd = !editor.isLocked && questions.length < MAX_QUESTION_COUNT;

  function addQuestion(type: QuestionType, points?: number): void {
    const question = createQuestionDraft(type, points);
    editor.insertQuestion(questions.length, question);
    setSelection({ id: question.id, isNew: true });
  }

  function closeQuestion(question: QuestionDraft): void {
    const hasUpload = editor.uploads[question.id] !== undefined;
    if (selection?.isNew && !hasUpload && isQuestionBlank(question)) {
      editor.removeQuestion(question.id);
    }
    setSelection(undefined);
  }

  return (
    <>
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
            onOpen={id => setSelection({ id, isNew: false })}
          />
        )}
      </Section>
      {canAdd && (
        <Section title={t('assessmentBuilder.addQuestion')}>
          <TypeGrid
            types={QUESTION_TYPES}
            getLabel={type => t(`assessments.types.${type}`)}
            renderTile={type => <Tile {...APPEARANCE_BY_TYPE[type]} />}
            onSelect={addQuestion}
          />
        </Section>
      )}
      {selection && selectedQuestion && (
        <QuestionSheet
          editor={editor}
          question={selectedQuestion}
          isNew={selection.isNew}
          onAddNext={
            canAdd
              ? () =>
                  addQuestion(selectedQuestion.type, selectedQuestion.points)
              : undefined
          }
          onClose={() => closeQuestion(selectedQuestion)}
        />
      )}
    </>
  );
}
