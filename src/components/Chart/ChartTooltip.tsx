import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import type { SeriesAppearance } from './chartLayout';
import { LegendItem } from './ChartLegend';

export interface ChartReading {
  description: string;
  entries: (SeriesAppearance & { valueText: string })[];
}

interface ChartTooltipProps {
  reading: ChartReading;
  anchorX: number;
  chartWidth: number;
}

/** Renders on the wider side of `anchorX`. The spacer shrinks to keep it inside the chart. */
export function ChartTooltip({
  reading,
  anchorX,
  chartWidth,
}: ChartTooltipProps): ReactElement {
  const { colors } = useTheme();
  const edgeDistance = Math.min(anchorX, chartWidth - anchorX);
  return (
    <View style={[styles.track, anchorX > chartWidth / 2 && styles.reversed]}>
      <View style={[styles.spacer, { width: edgeDistance + spacing.md }]} />
      <View
        style={[
          styles.tooltip,
          {
            backgroundColor: colors.surface,
            borderColor: colors.controlBorder,
          },
        ]}
      >
        <Text variant="smallLabel">{reading.description}</Text>
        {reading.entries.map(({ valueText, ...appearance }) => (
          <View key={appearance.name} style={styles.entry}>
            <LegendItem {...appearance} />
            <Text variant="smallLabel">{valueText}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
  },
  reversed: { flexDirection: 'row-reverse' },
  spacer: { flexShrink: 1 },
  tooltip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  entry: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
