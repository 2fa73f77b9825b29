import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { SheetControlProps } from '../../components/Sheet';
import { isAnswered } from '../../utils/questions';
import type { AttemptEditor } from './useAttemptEditor';

interface SubmitDialogProps extends SheetControlProps {
  editor: AttemptEditor;
}

export function SubmitDialog({
  editor,
  ...sheetProps
}: SubmitDialogProps): ReactElement {
  const { t } = useTranslation();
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
    <ConfirmDialog
      {...sheetProps}
      title={t('assessments.submit.title')}
      message={sentences.filter(Boolean).join(' ')}
      cancelLabel={t('assessments.taking.stay')}
      confirmLabel={t('assessments.submit.confirm')}
      onConfirm={editor.submitAttempt}
    />
  );
}
