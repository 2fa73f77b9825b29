import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ScreenList, ScreenScrollView } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useSearch } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import type { SearchFields } from '../../utils/SearchIndex';
import { AddButton } from './AddButton';
import { NoMatchesState } from './NoMatchesState';
import type { RosterTab } from './tabs';

interface SearchableListProps<Item> {
  tab: RosterTab;
  items: Item[];
  getSearchFields: (item: Item) => SearchFields;
  renderRow: (item: Item) => ReactElement;
  emptyIcon: LucideIcon;
  /** Shown above the rows while nothing is searched for. */
  header?: ReactElement;
}

/** The search box and the rows of one tab of the roster. */
export function SearchableList<Item extends { id: string }>({
  tab,
  items,
  getSearchFields,
  renderRow,
  emptyIcon,
  header,
}: SearchableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const search = useSearch(items, getSearchFields);

  if (items.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={emptyIcon}
          title={t(`roster.tabs.${tab}.empty`)}
          message={t(`roster.tabs.${tab}.emptyMessage`)}
        >
          {tab !== 'archived' && <AddButton tab={tab} variant="accent" />}
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <>
      <View style={[styles.search, { paddingHorizontal: gutter }]}>
        <SearchField
          label={t(`roster.tabs.${tab}.search`)}
          {...search.fieldProps}
        />
      </View>
      <ScreenList
        // New results start at the top.
        key={search.query}
        items={search.results}
        getKey={item => item.id}
        renderRow={renderRow}
        header={
          <View style={styles.header}>
            {search.query === '' && header}
            <Text aria-live="polite" variant="caption" color="secondaryText">
              {t(`roster.tabs.${tab}.count`, { count: search.results.length })}
            </Text>
          </View>
        }
        emptyState={<NoMatchesState />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.md },
  header: { gap: spacing.lg },
});
