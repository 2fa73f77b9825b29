import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { sizes, spacing, type Tone, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { formatScorePercent } from '../../../utils/scores';
import { ScoreBadge } from '../../ScoreBadge';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useHasColumns } from '../useHasColumns';
import { CellStrip } from './CellStrip';
import { tableStyles } from './tableStyles';
import type { RowSummary, TableColumn } from './types';

interface TableRowProps<Row> {
  row: Row;
  summary: RowSummary;
  columns: TableColumn<Row>[];
}

/** A pressable row is named by its content, so that voice control matches its visible text. */
export function TableRow<Row>({
  row,
  summary,
  columns,
}: TableRowProps<Row>): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const hasColumns = useHasColumns();
  const { name, subtitle, subtitleTone, leading, compact, onPress } = summary;
  const cells = columns.map(column => {
    const text = column.formatValue(column.getValue(row));
    return { ...column, text, description: `${column.label} ${text}` };
  });

  const badge = compact && <AverageBadge percent={compact.averagePercent} />;

  const content = (
    <>
      <View style={tableStyles.row}>
        <View style={[tableStyles.row, tableStyles.nameColumn]}>
          {!hasLargeText && leading}
          <View style={styles.names}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Caption text={subtitle} tone={subtitleTone} />
            {!hasColumns && <Caption text={compact?.details} />}
            {hasLargeText && <View style={tableStyles.cell}>{badge}</View>}
          </View>
        </View>
        {hasColumns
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
          : !hasLargeText && badge}
        {onPress ? (
          <ChevronRight size={sizes.icon} color={colors.secondaryText} />
        ) : (
          hasColumns && <View style={tableStyles.chevronColumn} />
        )}
      </View>
      {!hasColumns && !compact && <CellStrip cells={cells} />}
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
    <Text variant="caption" color="secondaryText" tone={tone} numberOfLines={2}>
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, gap: spacing.sm },
  names: { flex: 1 },
});
