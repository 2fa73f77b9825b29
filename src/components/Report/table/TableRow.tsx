import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { radii, sizes, spacing, type Tone, useTheme } from '../../../theme';
import { Columns } from '../../Columns';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { tableStyles } from './tableStyles';
import type { RowSummary, TableColumn } from './types';

interface TableRowProps<Row> {
  row: Row;
  summary: RowSummary;
  columns: TableColumn<Row>[];
}

interface Cell {
  key: string;
  label: string;
  text: string;
}

export function TableRow<Row>({
  row,
  summary,
  columns,
}: TableRowProps<Row>): ReactElement {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const { name, subtitle, subtitleTone, leading, phone, onPress } = summary;
  const cells = columns.map(column => ({
    ...column,
    text: column.formatValue(column.getValue(row)),
  }));
  const label = [
    name,
    subtitle,
    ...cells.map(cell => `${cell.label} ${cell.text}`),
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <View style={tableStyles.row}>
        <View style={[tableStyles.row, tableStyles.nameColumn]}>
          {leading}
          <View style={styles.names}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Caption text={subtitle} tone={subtitleTone} />
            {!isTablet && <Caption text={phone?.details} />}
          </View>
        </View>
        {isTablet
          ? cells.map(({ key, widthWeight, renderCell, text }) => (
              <View key={key} style={[tableStyles.cell, { flex: widthWeight }]}>
                {renderCell ? renderCell(row) : <Text>{text}</Text>}
              </View>
            ))
          : phone?.badge}
        {onPress ? (
          <ChevronRight size={sizes.icon} color={colors.secondaryText} />
        ) : (
          isTablet && <View style={tableStyles.chevronColumn} />
        )}
      </View>
      {!isTablet && !phone && <CellStrip cells={cells} />}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

function Caption({ text, tone }: { text?: string; tone?: Tone }): ReactNode {
  return text ? (
    <Text variant="caption" color="secondaryText" tone={tone}>
      {text}
    </Text>
  ) : null;
}

function CellStrip({ cells }: { cells: Cell[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.strip, { backgroundColor: colors.fill }]}>
      <Columns>
        {cells.map(({ key, label, text }) => (
          <View key={key}>
            <Text variant="label" align="center">
              {text}
            </Text>
            <Text variant="badge" color="secondaryText" align="center">
              {label}
            </Text>
          </View>
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, gap: spacing.sm },
  names: { flex: 1 },
  strip: { padding: spacing.sm, borderRadius: radii.control },
});
