import { NAME_KEY, type TableColumn, type TableSort } from './types';

export const SORT_BY_NAME = { sortKey: NAME_KEY, isDescending: false } as const;

// Numeric collation puts "Maths 9A" before "Maths 10A".
const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Reverses the sort of the current column. Another starts from A, or from its highest value. */
export function selectSortKey<Key extends string>(
  sort: TableSort<Key>,
  sortKey: TableSort<Key>['sortKey'],
): TableSort<Key> {
  return {
    sortKey,
    isDescending:
      sortKey === sort.sortKey ? !sort.isDescending : sortKey !== NAME_KEY,
  };
}

/** Rows without a value come last in both directions. */
export function sortRows<Row>(
  rows: Row[],
  columns: TableColumn<Row>[],
  { sortKey, isDescending }: TableSort,
  getName: (row: Row) => string,
): Row[] {
  const direction = isDescending ? -1 : 1;
  const column = columns.find(({ key }) => key === sortKey);
  return [...rows].sort((firstRow, secondRow) => {
    if (!column) {
      return (
        direction * nameCollator.compare(getName(firstRow), getName(secondRow))
      );
    }
    const first = column.getValue(firstRow);
    const second = column.getValue(secondRow);
    return first === null || second === null
      ? Number(first === null) - Number(second === null)
      : direction * (first - second);
  });
}
