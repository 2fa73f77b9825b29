import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../hooks/useLayout';
import { AddButton } from './AddButton';
import type { RosterTab } from './tabs';

export function RosterActions({ tab }: { tab: RosterTab }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const importProps = {
    icon: FileUp,
    label: t('rosterImport.title'),
    onPress: () => navigation.navigate('RosterImport'),
  };
  return (
    <>
      {isTablet ? (
        <Button variant="secondary" {...importProps} />
      ) : (
        <IconButton {...importProps} />
      )}
      <AddButton tab={tab} label={isTablet ? undefined : t('roster.add')} />
    </>
  );
}
