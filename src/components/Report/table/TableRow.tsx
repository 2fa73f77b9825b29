import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { radii, sizes, spacing, type Tone, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { formatScorePercent } from '../../../utils/scores';
import { Columns } from '../../Columns';
import { ScoreBadge } from '../../ScoreBadge';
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

/** A pressable row is named by its content, so that voice control matches its visible text. */
export function TableRow<Row>({
  row,
  summary,
  columns,
}: TableRowProps<Row>): ReactElement {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const { name, subtitle, subtitleTone, leading, phone, onPress } = summary;
  const cells = columns.map(column => {
    const text = column.formatValue(column.getValue(row));
    return { ...column, text, description: `${column.label} ${text}` };
  });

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
          ? cells.map(({ key, widthWeight, renderCell, text, description }) => (
              <View
                key={key}
                role="group"
                aria-label={description}
                style={[tableStyles.cell, { flex: widthWeight }]}
              >
                {renderCell ? renderCell(row) : <Text>{text}</Text>}
              </View>
            ))
          : phone && <AverageBadge percent={phone.averagePercent} />}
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
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={joinDetails(
        name,
        subtitle,
        ...cells.map(cell => cell.description),
      )}
      style={styles.row}
    >
      {content}
    </View>
  );
}

function AverageBadge({ percent }: { percent: number | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={`${t('reports.averageScore')} ${formatScorePercent(percent)}`}
    >
      <ScoreBadge percent={percent} />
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
