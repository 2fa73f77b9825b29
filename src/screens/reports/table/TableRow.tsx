import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../hooks/useLayout';
import { sizes, spacing, useTheme } from '../../../theme';
import { tableStyles } from './tableStyles';
import type { RowSummary, TableColumn } from './types';

interface TableRowProps<Row> {
  row: Row;
  summary: RowSummary;
  columns: TableColumn<Row>[];
}

export function TableRow<Row>(props: TableRowProps<Row>): ReactElement {
  const { isTablet } = useLayout();
  const { name, subtitle, leading, phoneDetails, phoneBadge, onPress } =
    props.summary;
  return isTablet ? (
    <ColumnRow {...props} />
  ) : (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={leading}
      trailing={phoneBadge}
      onPress={onPress}
    >
      {phoneDetails ? (
        <Text variant="caption" color="secondaryText">
          {phoneDetails}
        </Text>
      ) : null}
    </ListRow>
  );
}

function ColumnRow<Row>({
  row,
  summary: { name, subtitle, leading, onPress },
  columns,
}: TableRowProps<Row>): ReactElement {
  const { colors } = useTheme();
  const formatCell = (column: TableColumn<Row>): string =>
    column.formatValue(column.getValue(row));
  const cellTexts = columns.map(
    column => `${column.label} ${formatCell(column)}`,
  );
  const rowProps = {
    'aria-label': [name, subtitle, ...cellTexts].filter(Boolean).join(', '),
    style: [tableStyles.row, styles.row],
  };
  const cells = (
    <>
      <View style={[tableStyles.row, tableStyles.nameColumn]}>
        {leading}
        <View style={styles.names}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {columns.map(column => (
        <View
          key={column.key}
          style={[tableStyles.cell, { flex: column.widthWeight }]}
        >
          {column.renderCell ? (
            column.renderCell(row)
          ) : (
            <Text>{formatCell(column)}</Text>
          )}
        </View>
      ))}
      <View style={tableStyles.chevronColumn}>
        {onPress && (
          <ChevronRight size={sizes.icon} color={colors.secondaryText} />
        )}
      </View>
    </>
  );

  return onPress ? (
    <Touchable {...rowProps} onPress={onPress}>
      {cells}
    </Touchable>
  ) : (
    <View {...rowProps} accessible role="group">
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  names: { flex: 1 },
});
