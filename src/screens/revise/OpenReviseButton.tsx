import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

export function OpenReviseButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('revise.open')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Revise' }, { pop: true })
      }
    />
  );
}
