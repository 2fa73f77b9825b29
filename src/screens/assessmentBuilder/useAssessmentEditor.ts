import type { AutosaveResult } from '../../hooks/useAutosave';
import {
  type MediaUploads,
  useMediaUploads,
} from '../../hooks/useMediaUploads';
import type { AssessmentDetail } from '../../services/api/schema';
import { moveItem } from '../../utils/moveItem';
import type { AssessmentDraft, QuestionDraft } from './assessmentDraft';
import { useAssessmentAutosave } from './useAssessmentAutosave';

export interface AssessmentEditorState
  extends AutosaveResult<AssessmentDraft, AssessmentDetail>, MediaUploads {
  assessmentId: string;
  /** Once an attempt exists, autosave changes only wording and settings. */
  isLocked: boolean;
  updateSettings: (changes: Partial<AssessmentDraft>) => void;
  insertQuestion: (index: number, question: QuestionDraft) => void;
  updateQuestion: (questionId: string, changes: Partial<QuestionDraft>) => void;
  moveQuestion: (fromIndex: number, toIndex: number) => void;
  removeQuestion: (questionId: string) => void;
}

export function useAssessmentEditor(
  assessment: AssessmentDetail,
): AssessmentEditorState {
  const autosaveResult = useAssessmentAutosave(assessment);
  const { autosave } = autosaveResult;

  function updateQuestions(
    update: (questions: QuestionDraft[]) => QuestionDraft[],
  ): void {
    autosave.updateDraft(draft => ({
      ...draft,
      questions: update(draft.questions),
    }));
  }

  function updateQuestion(
    questionId: string,
    changes: Partial<QuestionDraft>,
  ): void {
    updateQuestions(questions =>
      questions.map(question =>
        question.id === questionId ? { ...question, ...changes } : question,
      ),
    );
  }

  const mediaUploads = useMediaUploads((questionId, image) =>
    updateQuestion(questionId, { image }),
  );

  return {
    ...autosaveResult,
    ...mediaUploads,
    assessmentId: assessment.id,
    isLocked: assessment.hasAttempts,
    updateQuestion,
    updateSettings: changes =>
      autosave.updateDraft(draft => ({ ...draft, ...changes })),
    insertQuestion: (index, question) =>
      updateQuestions(questions => [
        ...questions.slice(0, index),
        question,
        ...questions.slice(index),
      ]),
    moveQuestion: (fromIndex, toIndex) =>
      updateQuestions(questions => moveItem(questions, fromIndex, toIndex)),
    removeQuestion: questionId => {
      mediaUploads.cancelUpload(questionId);
      updateQuestions(questions =>
        questions.filter(({ id }) => id !== questionId),
      );
    },
  };
}
