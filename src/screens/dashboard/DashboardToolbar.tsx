import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipTabs } from '../../components/ChipTabs';
import { FilterBar } from '../../components/FilterBar';
import { spacing } from '../../theme';

interface DashboardToolbarProps<Tab extends string> {
  tabs: { value: Tab; label: string }[];
  selectedTab: Tab;
  onSelectTab: (tab: Tab) => void;
  /** The filter chips. */
  children: ReactNode;
}

/** Tabs above filters or, in a landscape window, beside them. */
export function DashboardToolbar<Tab extends string>({
  tabs,
  selectedTab,
  onSelectTab,
  children,
}: DashboardToolbarProps<Tab>): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <>
      {!isLandscape && (
        <ChipTabs options={tabs} value={selectedTab} onChange={onSelectTab} />
      )}
      <FilterBar>
        {isLandscape && (
          <View role="tablist" style={styles.tabs}>
            {tabs.map(({ value, label }) => (
              <Chip
                key={value}
                role="tab"
                label={label}
                isSelected={value === selectedTab}
                onPress={() => onSelectTab(value)}
              />
            ))}
          </View>
        )}
        {children}
      </FilterBar>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
});
