import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../Button';
import { ConfirmButtons } from '../ConfirmDialog/ConfirmButtons';
import { ErrorBanner } from '../ErrorBanner';
import { Sheet, type SheetControlProps } from '../Sheet';
import { Text } from '../Text';

interface FormSheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  /** Omitted if submitting sends no request. */
  mutation?: Pick<UseMutationResult, 'error' | 'isPending'>;
  onSubmit: () => void;
  /** The default is "Save". */
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  isScrollable?: boolean;
  /** While true, closing asks first. `children` are unmounted during the prompt. */
  isDirty?: boolean;
  children: ReactNode;
}

/** A sheet of fields, whose footer submits them and shows the state of `mutation`. */
export function FormSheet({
  mutation,
  onSubmit,
  submitLabel,
  isSubmitDisabled,
  isDirty = false,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const prompt = useDisclosure();

  function discardChanges(): void {
    prompt.close();
    onClose();
  }

  // The prompt reuses this modal. `ConfirmDialog` would mount another, and iOS can neither dismiss a
  // modal together with its child nor present one while it dismisses a sibling.
  if (prompt.isOpen) {
    return (
      <Sheet
        isOpen={sheetProps.isOpen}
        onClose={prompt.close}
        title={t('common.discardPrompt.title')}
        footer={
          <ConfirmButtons
            isDestructive
            confirmLabel={t('common.discardPrompt.confirm')}
            cancelLabel={t('common.discardPrompt.cancel')}
            onConfirm={discardChanges}
            onCancel={prompt.close}
          />
        }
      >
        <Text color="secondaryText">{t('common.discardPrompt.message')}</Text>
      </Sheet>
    );
  }

  const footer = (
    <>
      <ErrorBanner error={mutation?.error} />
      <Button
        variant="accent"
        label={submitLabel ?? t('common.save')}
        isDisabled={isSubmitDisabled}
        isBusy={mutation?.isPending}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Sheet
      {...sheetProps}
      onClose={isDirty && !mutation?.isPending ? prompt.open : onClose}
      footer={footer}
    />
  );
}
