import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';

const MINUTE_MS = 60_000;

/** Returns "Updated 2 minutes ago" for a query's data, and renders again every minute. */
export function useUpdateLabel({
  data,
  dataUpdatedAt,
  isFetching,
}: UseQueryResult): string | undefined {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [, forceRender] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, [dataUpdatedAt]);

  if (!data) {
    return isFetching ? t('dashboard.updating') : undefined;
  }
  return t('dashboard.updatedAgo', {
    timeAgo: dates.formatTimeAgo(new Date(dataUpdatedAt).toISOString()),
  });
}
