import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ConfirmDialog';
import type { SheetControlProps } from '../Sheet';

interface DiscardDraftDialogProps extends SheetControlProps {
  recordTitle: string;
  onDiscard: () => void;
}

export function DiscardDraftDialog({
  recordTitle,
  onDiscard,
  ...sheetProps
}: DiscardDraftDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...sheetProps}
      isDestructive
      title={t('plans.unsaved.discardTitle')}
      message={t('plans.unsaved.discardMessage', { title: recordTitle })}
      confirmLabel={t('common.sync.discard')}
      onConfirm={() => {
        sheetProps.onClose();
        onDiscard();
      }}
    />
  );
}
