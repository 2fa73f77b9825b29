import type { ReactElement, ReactNode } from 'react';

import { ErrorBanner } from '../ErrorBanner';
import { Sheet, type SheetControlProps } from '../Sheet';
import { Text } from '../Text';
import { ConfirmButtons, type ConfirmButtonsProps } from './ConfirmButtons';

interface ConfirmDialogProps
  extends SheetControlProps, Omit<ConfirmButtonsProps, 'onCancel'> {
  title: string;
  message: string;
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
  return (
    <Sheet
      {...sheetProps}
      footer={
        <ConfirmButtons
          confirmLabel={confirmLabel}
          cancelLabel={cancelLabel}
          isDestructive={isDestructive}
          isBusy={isBusy}
          onConfirm={onConfirm}
          onCancel={sheetProps.onClose}
        />
      }
    >
      <Text color="secondaryText">{message}</Text>
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
