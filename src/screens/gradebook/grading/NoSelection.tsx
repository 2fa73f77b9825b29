import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

export function NoSelection(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ClipboardCheck}
      title={t('gradebook.noSelection')}
      message={t('gradebook.noSelectionMessage')}
    />
  );
}
