import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipTabs } from '../../components/ChipTabs';
import { IconButton } from '../../components/IconButton';
import { NewPlanButton } from '../../components/NewPlanButton';
import { TabScreen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useLayout } from '../../hooks/useLayout';
import { useSearchText } from '../../hooks/useSearchText';
import type { PlanScope } from '../../services/api/schema';
import { spacing } from '../../theme';
import { PlanList } from './PlanList';
import { UnsavedDrafts } from './UnsavedDrafts';

const TAB_SCOPES: PlanScope[] = ['mine', 'shared', 'library'];

export function PlanListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [scope, setScope] = useState<PlanScope>('mine');
  const { search, fieldProps } = useSearchText();

  const toolbar = (
    <>
      <View style={[styles.controls, isWide && styles.wideControls]}>
        <ChipTabs
          options={TAB_SCOPES.map(value => ({
            value,
            label: t(`plans.scopes.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
        <View style={[styles.searchRow, isWide && styles.wideSearchRow]}>
          <View style={styles.searchField}>
            <SearchField label={t('plans.search')} {...fieldProps} />
          </View>
          {scope === 'mine' && (
            <IconButton
              icon={Archive}
              label={t('plans.scopes.archived')}
              onPress={() => navigation.navigate('ArchivedPlans')}
            />
          )}
        </View>
      </View>
      <UnsavedDrafts />
    </>
  );

  return (
    <TabScreen
      title={t('common.tabs.Plans')}
      actions={<NewPlanButton variant="primary" />}
      toolbar={toolbar}
    >
      <PlanList key={scope} scope={scope} search={search} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  wideControls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideSearchRow: { width: '40%' },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchField: { flex: 1 },
});
