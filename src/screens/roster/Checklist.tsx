import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { HintCard } from '../../components/HintCard';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useSearch } from '../../hooks/useSearch';
import { sizes, spacing } from '../../theme';
import type { SearchFields } from '../../utils/SearchIndex';
import { NoMatchesState } from './NoMatchesState';
import type { RowContent } from './rowContent';

const VISIBLE_ROW_COUNT = 8;

export interface ChecklistProps<Item, Option> {
  kind: 'classes' | 'teachers' | 'students';
  options: Option[];
  getSearchFields: (option: Option) => SearchFields;
  describeItem: (item: Item) => RowContent;
  selectedItems: Item[];
  onChange: (selectedItems: Item[]) => void;
}

/** A searchable, virtualised list of checkboxes. "Select all" applies to the search results. */
export function Checklist<Item extends { id: string }, Option extends Item>({
  kind,
  options,
  getSearchFields,
  describeItem,
  selectedItems,
  onChange,
}: ChecklistProps<Item, Option>): ReactElement {
  const { t } = useTranslation();
  const search = useSearch(options, getSearchFields);
  const selectedIds = new Set(selectedItems.map(item => item.id));
  const areAllSelected = search.results.every(option =>
    selectedIds.has(option.id),
  );

  function toggleOptions(toggled: Option[]): void {
    const unselected = toggled.filter(option => !selectedIds.has(option.id));
    const toggledIds = new Set(toggled.map(option => option.id));
    onChange(
      unselected.length > 0
        ? [...selectedItems, ...unselected]
        : selectedItems.filter(item => !toggledIds.has(item.id)),
    );
  }

  if (options.length === 0) {
    return <HintCard message={t(`roster.selection.noOptions.${kind}`)} />;
  }
  return (
    <>
      <SearchField
        label={t(`roster.tabs.${kind}.search`)}
        {...search.fieldProps}
      />
      <View style={styles.summary}>
        <Text aria-live="polite" variant="caption" color="secondaryText">
          {t('roster.selection.count', { count: selectedItems.length })}
        </Text>
        {search.results.length > 0 && (
          <TextLink
            color="text"
            label={t(
              areAllSelected
                ? 'roster.selection.deselectAll'
                : 'roster.selection.selectAll',
              { count: search.results.length },
            )}
            onPress={() => toggleOptions(search.results)}
          />
        )}
      </View>
      <FlatList
        key={search.query}
        data={search.results}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item }) => (
          <OptionRow
            {...describeItem(item)}
            role="checkbox"
            isSelected={selectedIds.has(item.id)}
            onPress={() => toggleOptions([item])}
          />
        )}
        ListEmptyComponent={NoMatchesState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // A fixed height keeps the sheet from resizing with the search results.
  list: { height: VISIBLE_ROW_COUNT * sizes.field },
});
