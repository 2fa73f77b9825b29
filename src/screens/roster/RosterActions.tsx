import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdaptiveButton } from '../../components/AdaptiveButton';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { AddButton } from './AddButton';
import type { RosterTab } from './tabs';

export function RosterActions({ tab }: { tab: RosterTab }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  return (
    <View style={styles.row}>
      <AdaptiveButton
        icon={FileUp}
        label={t('rosterImport.title')}
        isLabelVisible={isTablet}
        onPress={() => navigation.navigate('RosterImport')}
      />
      <AddButton tab={tab} label={isTablet ? undefined : t('roster.add')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
