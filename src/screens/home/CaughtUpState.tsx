import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function CaughtUpState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Check}
      title={t('home.caughtUp')}
      message={t('home.caughtUpMessage')}
    >
      <Button
        label={t('revise.open')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Revise' }, { pop: true })
        }
      />
    </EmptyState>
  );
}
