import type { QuestionDraft } from './assessmentDraft';

export interface QuestionFieldProps {
  question: QuestionDraft;
  error: string | undefined;
  onChange: (changes: Partial<QuestionDraft>) => void;
}
