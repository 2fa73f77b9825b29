import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { OpenReviseButton } from '../revise/OpenReviseButton';

export function NothingDueState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Check}
      title={t('home.caughtUp')}
      message={t('home.caughtUpMessage')}
    >
      <OpenReviseButton />
    </EmptyState>
  );
}
