import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { ScreenList } from '../../Screen';
import { TableHeader, type TableHeaderProps } from './TableHeader';
import { TableRow } from './TableRow';
import type { RowSummary } from './types';

const HEADER_ITEM = 'header';

interface ReportTableProps<Row, Key extends string>
  extends
    TableHeaderProps<Row, Key>,
    Pick<ComponentProps<typeof ScreenList>, 'emptyState' | 'pagination'> {
  rows: Row[];
  summariseRow: (row: Row) => RowSummary;
  /** The cards above the table. They scroll with it. */
  children: ReactNode;
}

/** A report's scrolling body: cards, then a virtualised, sortable table. */
export function ReportTable<Row extends object, Key extends string>({
  rows,
  summariseRow,
  children,
  emptyState,
  pagination,
  ...headerProps
}: ReportTableProps<Row, Key>): ReactElement {
  return (
    <ScreenList<Row | typeof HEADER_ITEM>
      header={<View style={styles.cards}>{children}</View>}
      items={rows.length > 0 ? [HEADER_ITEM, ...rows] : []}
      getKey={item => (item === HEADER_ITEM ? item : summariseRow(item).key)}
      renderRow={item =>
        item === HEADER_ITEM ? (
          <TableHeader {...headerProps} />
        ) : (
          <TableRow
            row={item}
            summary={summariseRow(item)}
            columns={headerProps.columns}
          />
        )
      }
      emptyState={emptyState}
      pagination={pagination}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
