import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { ScreenList } from '../../Screen';
import { Text } from '../../Text';
import { TableHeader, type TableHeaderProps } from './TableHeader';
import { TableRow } from './TableRow';
import type { RowSummary } from './types';

type TableItem<Row> = Row | 'header' | 'footnote';

interface ReportTableProps<Row, Key extends string>
  extends
    TableHeaderProps<Row, Key>,
    Pick<ComponentProps<typeof ScreenList>, 'emptyState' | 'pagination'> {
  rows: Row[];
  summariseRow: (row: Row) => RowSummary;
  /** Shown below the last row. */
  footnote?: string;
  /** The cards above the table. They scroll with it. */
  children: ReactNode;
}

/** A report's scrolling body: cards, then a virtualised, sortable table. */
export function ReportTable<Row extends object, Key extends string>({
  rows,
  summariseRow,
  footnote,
  children,
  emptyState,
  pagination,
  ...headerProps
}: ReportTableProps<Row, Key>): ReactElement {
  const items: TableItem<Row>[] = footnote
    ? ['header', ...rows, 'footnote']
    : ['header', ...rows];

  function renderItem(item: TableItem<Row>): ReactElement {
    if (item === 'header') {
      return <TableHeader {...headerProps} />;
    }
    if (item === 'footnote') {
      return (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      );
    }
    return (
      <TableRow
        row={item}
        summary={summariseRow(item)}
        columns={headerProps.columns}
      />
    );
  }

  return (
    <ScreenList
      header={<View style={styles.cards}>{children}</View>}
      items={rows.length > 0 ? items : []}
      getKey={item =>
        typeof item === 'string' ? item : summariseRow(item).key
      }
      renderRow={renderItem}
      emptyState={emptyState}
      pagination={pagination}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  footnote: { paddingVertical: spacing.md },
});
