import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function NoResultsState({
  isCompact,
}: {
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact={isCompact}
      icon={Award}
      title={t('assessments.results.empty')}
      message={t('assessments.results.emptyMessage')}
    />
  );
}
