import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { Sheet, type SheetControlProps } from '../Sheet';

interface FormSheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  mutation: Pick<UseMutationResult, 'error' | 'isPending'>;
  onSubmit: () => void;
  /** The default is "Save". */
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  isScrollable?: boolean;
  children: ReactNode;
}

/** A sheet of fields, whose footer submits them and shows the state of `mutation`. */
export function FormSheet({
  mutation,
  onSubmit,
  submitLabel,
  isSubmitDisabled,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        variant="accent"
        label={submitLabel ?? t('common.save')}
        isDisabled={isSubmitDisabled}
        isBusy={mutation.isPending}
        onPress={onSubmit}
      />
    </>
  );
  return <Sheet {...sheetProps} footer={footer} />;
}
