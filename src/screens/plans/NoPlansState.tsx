import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function NoPlansState({
  isCompact,
}: {
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      isCompact={isCompact}
      icon={NotebookPen}
      title={t('plans.empty.title')}
      message={t('plans.empty.message')}
    >
      <Button
        variant="accent"
        label={t('plans.empty.action')}
        onPress={() => navigation.navigate('PlanEditor')}
      />
    </EmptyState>
  );
}
