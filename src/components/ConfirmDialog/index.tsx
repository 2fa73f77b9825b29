import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Columns } from '../Columns';
import { ErrorBanner } from '../ErrorBanner';
import { Sheet, type SheetControlProps } from '../Sheet';
import { Text } from '../Text';

interface ConfirmDialogProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isBusy,
  error,
  ...sheetProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Columns>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheetProps.onClose}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </Columns>
      }
    >
      <Text color="secondaryText">{message}</Text>
      <ErrorBanner error={error} />
    </Sheet>
  );
}
