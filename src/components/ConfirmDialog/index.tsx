import type { ReactElement, ReactNode } from 'react';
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
  /** Options of the action, shown below `message`. */
  children?: ReactNode;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isBusy,
  error,
  children,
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
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
