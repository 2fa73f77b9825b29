import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Columns } from '../Columns';

export interface ConfirmButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isBusy,
}: ConfirmButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Columns>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </Columns>
  );
}
