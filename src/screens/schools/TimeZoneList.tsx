import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { useSearch } from '../../hooks/useSearch';
import { sizes } from '../../theme/metrics';
import { joinDetails } from '../../utils/format';
import { getTimeZoneSearchFields, listTimeZones } from './timeZones';

interface TimeZoneListProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneList({
  value,
  onChange,
}: TimeZoneListProps): ReactElement {
  const { t } = useTranslation();
  const options = useMemo(() => listTimeZones(value), [value]);
  const search = useSearch(options, getTimeZoneSearchFields);
  return (
    <>
      <SearchField
        label={t('schools.timeZone.search')}
        {...search.fieldProps}
      />
      <FlatList
        key={search.query}
        role="radiogroup"
        style={styles.list}
        keyboardShouldPersistTaps="handled"
        data={search.results}
        keyExtractor={option => option.name}
        renderItem={({ item }) => (
          <OptionRow
            role="radio"
            title={item.city}
            subtitle={joinDetails(item.region, item.offset)}
            isSelected={item.name === value}
            onPress={() => onChange(item.name)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={SearchX}
            title={t('schools.timeZone.noMatch')}
            message={t('schools.timeZone.noMatchMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field in place while the results change.
  list: { height: 8 * sizes.field },
});
