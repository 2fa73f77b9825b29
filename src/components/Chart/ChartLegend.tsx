import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing } from '../../theme';
import { Text } from '../Text';
import type { SeriesAppearance } from './chartLayout';

const MARKER_WIDTH = 18;
const MARKER_HEIGHT = 4;

export function ChartLegend({
  series,
}: {
  series: SeriesAppearance[];
}): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(appearance => (
        <LegendItem key={appearance.name} {...appearance} />
      ))}
    </View>
  );
}

export function LegendItem({
  name,
  color,
  dashArray,
}: SeriesAppearance): ReactElement {
  return (
    <View style={styles.item}>
      <Svg width={MARKER_WIDTH} height={MARKER_HEIGHT}>
        <Line
          x1={MARKER_HEIGHT / 2}
          x2={MARKER_WIDTH - MARKER_HEIGHT / 2}
          y1="50%"
          y2="50%"
          stroke={color}
          strokeWidth={MARKER_HEIGHT}
          strokeLinecap="round"
          strokeDasharray={dashArray}
        />
      </Svg>
      <Text variant="caption" color="secondaryText">
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
