import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { isRetryableError } from '../../services/api/ApiError';
import { Banner } from '../Banner';

interface ErrorBannerProps {
  /** Nothing is rendered while it is null. */
  error: unknown;
  /** Offered only if a retry can succeed. */
  onRetry?: () => void;
}

export function ErrorBanner({
  error,
  onRetry,
}: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const action =
    onRetry && isRetryableError(error)
      ? { label: t('common.retry'), onPress: onRetry }
      : undefined;
  return <Banner message={getErrorMessage(error)} action={action} />;
}
