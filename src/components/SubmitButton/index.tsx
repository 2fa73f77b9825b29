import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';

interface SubmitButtonProps {
  label: string;
  mutation: Pick<UseMutationResult, 'error' | 'isPending'>;
  onPress: () => void;
}

/** A screen's main action, under the error of its last attempt. */
export function SubmitButton({
  label,
  mutation,
  onPress,
}: SubmitButtonProps): ReactElement {
  return (
    <>
      <ErrorBanner error={mutation.error} onRetry={onPress} />
      <Button
        variant="accent"
        label={label}
        isBusy={mutation.isPending}
        onPress={onPress}
      />
    </>
  );
}
