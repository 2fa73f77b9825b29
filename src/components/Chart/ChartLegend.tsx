import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Text } from '../Text';
import type { ChartSeries } from './chartLayout';

const MARKER_SIZE = 10;

export function ChartLegend({
  series,
}: {
  series: ChartSeries[];
}): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(({ name, color }) => (
        <LegendItem key={name} name={name} color={color} />
      ))}
    </View>
  );
}

export function LegendItem({
  name,
  color,
}: Pick<ChartSeries, 'name' | 'color'>): ReactElement {
  return (
    <View style={styles.item}>
      <View style={[styles.marker, { backgroundColor: color }]} />
      <Text variant="caption" color="secondaryText">
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.pill },
});
