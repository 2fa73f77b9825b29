import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDisclosure } from '../../hooks/useDisclosure';
import { isAnswered } from '../../utils/questions';
import type { AttemptEditor } from './useAttemptEditor';

interface SubmitButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  editor: AttemptEditor;
}

export function SubmitButton({
  editor,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const { questions, answers, flaggedQuestionIds } = editor.attempt;
  const unansweredCount = questions.filter(
    ({ id }) => !isAnswered(answers[id]),
  ).length;
  const sentences = [
    unansweredCount > 0
      ? t('assessments.submit.unanswered', { count: unansweredCount })
      : t('assessments.submit.allAnswered'),
    flaggedQuestionIds.length > 0 &&
      t('assessments.submit.flagged', { count: flaggedQuestionIds.length }),
    t('assessments.submit.final'),
  ];
  return (
    <>
      <Button
        {...buttonProps}
        label={t('assessments.submit.action')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('assessments.submit.title')}
        message={sentences.filter(Boolean).join(' ')}
        cancelLabel={t('assessments.taking.stay')}
        confirmLabel={t('assessments.submit.confirm')}
        onConfirm={editor.submitAttempt}
      />
    </>
  );
}
