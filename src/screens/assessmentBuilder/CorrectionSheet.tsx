import i18next from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Field } from '../../components/Field';
import { ListCard } from '../../components/ListCard';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCorrection } from '../../hooks/queries/useAssessments';
import type { RegradeOutcome } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { isChoiceType, toggleOption } from '../../utils/questions';
import { buildQuestionContent, type QuestionDraft } from './assessmentDraft';
import { findQuestionErrors } from './questionErrors';
import { ScoringFields } from './ScoringFields';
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
  const [draft, setDraft] = useState(question);
  const { preview, save } = useCorrection(editor.assessmentId, question.id);
  const error = findQuestionErrors(draft).answerKey;
  const { correct, tolerance, points, options } = buildQuestionContent(draft);
  const scoring = { correct, tolerance, points };

  function updateDraft(changes: Partial<QuestionDraft>): void {
    setDraft({ ...draft, ...changes });
    preview.reset();
  }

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

  const action = preview.data ? (
    <>
      <Banner tone="amber" message={describeOutcome(preview.data)} />
      <Button
        variant="accent"
        label={t('assessmentBuilder.correction.save')}
        isBusy={save.isPending}
        onPress={saveAndRegrade}
      />
    </>
  ) : (
    <Button
      label={t('assessmentBuilder.correction.preview')}
      isDisabled={error !== undefined}
      isBusy={preview.isPending}
      onPress={previewRegrade}
    />
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('assessmentBuilder.correction.title')}
      subtitle={question.prompt}
      footer={
        <>
          <ErrorBanner error={preview.error ?? save.error} />
          {action}
        </>
      }
    >
      {isChoiceType(draft.type) && (
        <Field
          label={t('assessments.correctAnswer', { count: correct.length })}
          error={error}
        >
          <ListCard>
            {options.map(option => (
              <OptionRow
                key={option.id}
                role={draft.type === 'mcq' ? 'radio' : 'checkbox'}
                title={option.text}
                isSelected={correct.includes(option.id)}
                onPress={() =>
                  updateDraft({
                    correct: toggleOption(draft.type, correct, option.id),
                  })
                }
              />
            ))}
          </ListCard>
        </Field>
      )}
      <ScoringFields question={draft} error={error} onChange={updateDraft} />
      <Text variant="caption" color="secondaryText">
        {t('assessmentBuilder.correction.hint')}
      </Text>
    </Sheet>
  );
}
