import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function NoMatchesState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon={SearchX}
      title={t('roster.noMatches.title')}
      message={t('roster.noMatches.message')}
    />
  );
}
