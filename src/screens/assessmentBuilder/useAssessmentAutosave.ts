import {
  useFetchAssessment,
  useSaveAssessment,
} from '../../hooks/queries/useAssessments';
import {
  type AutosaveResult,
  useAutosave,
  useStoredDrafts,
} from '../../hooks/useAutosave';
import type { AssessmentDetail } from '../../services/api/schema';
import {
  type AssessmentDraft,
  buildQuestionContent,
  createAssessmentDraft,
} from './assessmentDraft';

const DRAFT_KEY_PREFIX = 'assessment:';

export function useAssessmentAutosave(
  assessment: AssessmentDetail,
): AutosaveResult<AssessmentDraft, AssessmentDetail> {
  const { mutateAsync: saveAssessment } = useSaveAssessment(assessment.id);
  return useAutosave({
    draftKey: DRAFT_KEY_PREFIX + assessment.id,
    saved: assessment,
    createDraft: saved => createAssessmentDraft(saved ?? assessment),
    saveDraft: (draft, stamp) =>
      saveAssessment({
        ...draft,
        ...stamp,
        questions: draft.questions.map(buildQuestionContent),
      }),
    fetchSaved: useFetchAssessment(assessment.id),
  });
}

/** Returns the saved state of each assessment with edits that exist only on this device. */
export function useUnsavedAssessments(): AssessmentDetail[] {
  const drafts = useStoredDrafts<AssessmentDraft, AssessmentDetail>(
    DRAFT_KEY_PREFIX,
  );
  return [...drafts.values()].flatMap(({ saved }) => saved ?? []);
}
