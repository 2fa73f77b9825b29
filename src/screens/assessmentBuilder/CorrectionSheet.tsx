import i18next from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { useCorrection } from '../../hooks/queries/useAssessments';
import type { RegradeOutcome } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { isChoiceType } from '../../utils/questions';
import { buildQuestionContent, type QuestionDraft } from './assessmentDraft';
import { CorrectOptionsField } from './CorrectOptionsField';
import { findQuestionErrors } from './questionErrors';
import { ScoringFields } from './ScoringFields';
import type { QuestionFieldProps } from './types';
import type { AssessmentEditorState } from './useAssessmentEditor';

interface CorrectionSheetProps {
  editor: AssessmentEditorState;
  question: QuestionDraft;
  onClose: () => void;
}

function describeOutcome({
  changedCount,
  releasedCount,
}: RegradeOutcome): string {
  const changed = i18next.t('assessmentBuilder.correction.changed', {
    count: changedCount,
  });
  const released = i18next.t('assessmentBuilder.correction.released', {
    count: releasedCount,
  });
  return releasedCount > 0 ? `${changed} ${released}` : changed;
}

/** Changes an answer key or points in two steps: a preview of the effect, and then the regrade. */
export function CorrectionSheet({
  editor,
  question,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<QuestionDraft>>();
  const draft = { ...question, ...changes };
  const { preview, save } = useCorrection(editor.assessmentId, question.id);
  const error = findQuestionErrors(draft).answerKey;
  const { correct, tolerance, points, options } = buildQuestionContent(draft);
  const scoring = { correct, tolerance, points };
  const fieldProps: QuestionFieldProps = {
    question: { ...draft, options },
    error,
    onChange: newChanges => {
      setChanges({ ...changes, ...newChanges });
      preview.reset();
    },
  };

  function previewRegrade(): void {
    preview.mutate(scoring, {
      onSuccess: outcome =>
        AccessibilityInfo.announceForAccessibility(describeOutcome(outcome)),
    });
  }

  async function saveAndRegrade(): Promise<void> {
    // The correction creates a new version, with which an unsaved edit would conflict.
    await editor.autosave.flush();
    save.mutate(scoring, {
      onSuccess: ({ changedCount }) => {
        showToast(
          t('assessmentBuilder.correction.done', { count: changedCount }),
        );
        onClose();
      },
    });
  }

  return (
    <FormSheet
      isOpen
      isDirty={changes !== undefined}
      onClose={onClose}
      title={t('assessmentBuilder.correction.title')}
      subtitle={question.prompt}
      mutation={preview.data ? save : preview}
      submitLabel={t(
        preview.data
          ? 'assessmentBuilder.correction.save'
          : 'assessmentBuilder.correction.preview',
      )}
      isSubmitDisabled={changes === undefined || error !== undefined}
      onSubmit={preview.data ? saveAndRegrade : previewRegrade}
    >
      {preview.data ? (
        <>
          <Banner tone="amber" message={describeOutcome(preview.data)} />
          <Text color="secondaryText">
            {t('assessmentBuilder.correction.hint')}
          </Text>
          <Button
            variant="secondary"
            label={t('common.autosave.stay')}
            onPress={preview.reset}
          />
        </>
      ) : (
        <>
          {isChoiceType(draft.type) && <CorrectOptionsField {...fieldProps} />}
          <ScoringFields {...fieldProps} />
        </>
      )}
    </FormSheet>
  );
}
