import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { sizes, spacing, useTheme } from '../../../theme';
import { Select } from '../../Select';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useHasColumns } from '../useHasColumns';
import { selectSortKey } from './sorting';
import { tableStyles } from './tableStyles';
import { NAME_KEY, type TableColumn, type TableSort } from './types';

export interface TableHeaderProps<Row, Key extends string> {
  /** Names the rows, such as "Schools". */
  title: string;
  columns: TableColumn<Row, Key>[];
  sort: TableSort<Key>;
  onChangeSort: (sort: TableSort<Key>) => void;
}

/** Column titles that sort when pressed or, without columns, one button that opens a sheet of them. */
export function TableHeader<Row, Key extends string>({
  title,
  columns,
  sort,
  onChangeSort,
}: TableHeaderProps<Row, Key>): ReactElement {
  const { t } = useTranslation();
  const hasColumns = useHasColumns();
  const options = [
    {
      value: NAME_KEY,
      label: hasColumns ? title : t('reports.sort.name'),
      style: tableStyles.nameColumn,
    } as const,
    ...columns.map(({ key, label, widthWeight }) => ({
      value: key,
      label,
      style: { flex: widthWeight },
    })),
  ];

  if (hasColumns) {
    return (
      <View style={tableStyles.row}>
        {options.map(({ value, label, style }) => (
          <SortButton
            key={value}
            label={label}
            isDescending={
              value === sort.sortKey ? sort.isDescending : undefined
            }
            onPress={() => onChangeSort(selectSortKey(sort, value))}
            style={style}
          />
        ))}
        <View style={tableStyles.chevronColumn} />
      </View>
    );
  }
  return (
    <View style={[tableStyles.row, styles.compactHeader]}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Select
        title={t('reports.sort.title')}
        options={options.map(option => ({
          ...option,
          description:
            option.value === sort.sortKey
              ? t('reports.sort.reverseHint')
              : undefined,
        }))}
        value={sort.sortKey}
        onChange={sortKey => onChangeSort(selectSortKey(sort, sortKey))}
        renderTrigger={(label, openSheet) => (
          <SortButton
            label={label}
            isDescending={sort.isDescending}
            onPress={openSheet}
          />
        )}
      />
    </View>
  );
}

interface SortButtonProps {
  label: string;
  /** Undefined unless the table is sorted by this column. */
  isDescending: boolean | undefined;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function SortButton({
  label,
  isDescending,
  onPress,
  style,
}: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSorted = isDescending !== undefined;
  const direction = isDescending ? 'descending' : 'ascending';
  const Arrow = isDescending ? ArrowDown : ArrowUp;
  return (
    <Touchable
      aria-label={t(`reports.sort.${isSorted ? direction : 'unsorted'}`, {
        label,
      })}
      onPress={onPress}
      style={[tableStyles.cell, styles.button, style]}
    >
      <Text
        variant="smallLabel"
        color={isSorted ? 'text' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </Text>
      {isSorted && <Arrow size={sizes.smallIcon} color={colors.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compactHeader: {
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
