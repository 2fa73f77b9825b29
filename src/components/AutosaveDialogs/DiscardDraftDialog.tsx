import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ConfirmDialog';
import type { SheetControlProps } from '../Sheet';

interface DiscardDraftDialogProps extends SheetControlProps {
  onDiscard: () => void;
}

export function DiscardDraftDialog({
  onDiscard,
  ...sheetProps
}: DiscardDraftDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...sheetProps}
      isDestructive
      title={t('common.discardPrompt.title')}
      message={t('plans.unsaved.discardMessage')}
      confirmLabel={t('common.discardPrompt.confirm')}
      onConfirm={() => {
        sheetProps.onClose();
        onDiscard();
      }}
    />
  );
}
