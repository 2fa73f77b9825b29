import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../services/api/ApiError';
import { recheckConnectivity } from '../../services/connectivity';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListSkeleton } from '../Skeleton';

export interface QueryState<Data> extends Pick<
  UseQueryResult,
  'error' | 'isPaused'
> {
  data: Data | undefined;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** Shows failures as a card, for one section of a screen. */
  isCompact?: boolean;
  /** Wraps the skeleton and the failure states, for `children` that bring their own layout. */
  renderFallback?: (fallback: ReactNode) => ReactNode;
}

/**
 * Renders a query's data, or else its loading, offline, forbidden or failed state.
 * Cached data stays visible when a refetch fails, unless the server has withdrawn access.
 */
export function QueryBoundary<Data>({
  query,
  children,
  skeleton = <ListSkeleton />,
  isCompact,
  renderFallback = fallback => fallback,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = query;
  const status = error instanceof ApiError ? error.status : undefined;

  if (status === 403 || status === 404) {
    return renderFallback(
      <EmptyState
        isCompact={isCompact}
        icon={status === 403 ? Lock : SearchX}
        title={t(
          status === 403 ? 'common.states.forbidden' : 'common.states.notFound',
        )}
        message={getErrorMessage(error)}
      />,
    );
  }
  if (data !== undefined) {
    return children(data);
  }
  if (isPaused) {
    return renderFallback(
      <EmptyState
        isCompact={isCompact}
        icon={WifiOff}
        title={t('common.states.offline')}
        message={t('common.states.offlineMessage')}
      >
        <Button label={t('common.retry')} onPress={recheckConnectivity} />
      </EmptyState>,
    );
  }
  if (error) {
    return renderFallback(
      <EmptyState
        isCompact={isCompact}
        icon={CloudOff}
        title={t('common.states.failed')}
        message={getErrorMessage(error)}
      >
        <Button label={t('common.retry')} onPress={refetch} />
      </EmptyState>,
    );
  }
  return renderFallback(skeleton);
}
