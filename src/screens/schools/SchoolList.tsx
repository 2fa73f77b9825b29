import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useScrollProps } from '../../components/Screen/useScrollProps';
import { Section } from '../../components/Section';
import { useLayout } from '../../hooks/useLayout';
import type { SchoolOverview } from '../../services/api/schema';
import { spacing } from '../../theme';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { OrganisationCard } from './OrganisationCard';
import { SchoolCard } from './SchoolCard';
import { SchoolSheet } from './SchoolSheet';

function useColumnCount(): number {
  const { isTablet, isWide, hasLargeText } = useLayout();
  if (!isTablet || hasLargeText) {
    return 1;
  }
  return isWide ? 3 : 2;
}

export function SchoolList({
  schools,
}: {
  schools: SchoolOverview[];
}): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const columnCount = useColumnCount();
  const [editedSchool, setEditedSchool] = useState<SchoolOverview>();
  // FlatList's `numColumns` can change only by a remount, which would close the header's sheet.
  const rows = splitIntoChunks(schools, columnCount);

  function renderCell(school: SchoolOverview): ReactElement {
    return (
      <View
        key={school.id}
        style={[styles.cell, { width: `${100 / columnCount}%` }]}
      >
        <SchoolCard school={school} onEdit={() => setEditedSchool(school)} />
      </View>
    );
  }

  return (
    <>
      <FlatList
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        data={rows}
        renderItem={({ item }) => (
          <View style={styles.row}>{item.map(renderCell)}</View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <OrganisationCard />
            <Section
              title={t('schools.schoolCount', { count: schools.length })}
            />
          </View>
        }
      />
      {editedSchool && (
        <SchoolSheet
          isOpen
          school={editedSchool}
          onClose={() => setEditedSchool(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, marginBottom: spacing.md / 2 },
  row: { flexDirection: 'row', marginHorizontal: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
