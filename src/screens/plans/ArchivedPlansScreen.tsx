import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useSearchText } from '../../hooks/useSearchText';
import { PlanList } from './PlanList';

export function ArchivedPlansScreen(): ReactElement {
  const { t } = useTranslation();
  const { search, fieldProps } = useSearchText();
  return (
    <StackScreen
      title={t('plans.scopes.archived')}
      toolbar={<SearchField label={t('plans.search')} {...fieldProps} />}
    >
      <PlanList scope="archived" search={search} />
    </StackScreen>
  );
}
