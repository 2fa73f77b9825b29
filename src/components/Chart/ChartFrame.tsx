import { type ReactElement, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { ChartAxes } from './ChartAxes';
import {
  type ChartProps,
  type ChartScales,
  type ChartSeries,
  createScales,
  type Domain,
  listValues,
  MIN_CHART_HEIGHT,
  Y_AXIS_WIDTH,
} from './chartLayout';
import { ChartPlaceholder } from './ChartPlaceholder';
import { type ChartReading, ChartTooltip } from './ChartTooltip';

interface ChartFrameProps extends ChartProps {
  series: ChartSeries[];
  domain: Domain;
  renderMarks: (scales: ChartScales, selectedIndex: number | null) => ReactNode;
}

function describeReading({ description, entries }: ChartReading): string {
  const values = entries.map(({ name, valueText }) => `${name} ${valueText}`);
  return `${description}: ${values.join(', ')}`;
}

/** What every chart has: gridlines, axes, a value on touch and a text alternative. */
export function ChartFrame({
  title,
  categories,
  series,
  domain,
  formatValue,
  formatTick,
  emptyMessage,
  renderMarks,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  if (listValues(series).length === 0) {
    return <ChartPlaceholder message={emptyMessage} />;
  }

  const scales = createScales({ width, height }, categories.length, domain);
  const readings = categories.map(({ description }, index) => ({
    description,
    entries: series.map(({ values, ...appearance }) => ({
      ...appearance,
      valueText: formatValue(values[index] ?? null),
    })),
  }));

  function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    const index = Math.round(scales.x.invert(nativeEvent.locationX));
    return clampValue(index, 0, categories.length - 1);
  }

  function toggleSelection(event: GestureResponderEvent): void {
    const index = getTouchedIndex(event);
    setSelectedIndex(index === selectedIndex ? null : index);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...readings.map(describeReading)].join('. ')}
      style={styles.chart}
      onLayout={event => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={toggleSelection}
      onResponderMove={event => setSelectedIndex(getTouchedIndex(event))}
      onResponderTerminate={() => setSelectedIndex(null)}
    >
      {width > 0 && (
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            {scales.yTicks.map(tick => (
              <Line
                key={tick}
                x1={Y_AXIS_WIDTH}
                x2={width}
                y1={scales.y(tick)}
                y2={scales.y(tick)}
                stroke={colors.border}
              />
            ))}
            {renderMarks(scales, selectedIndex)}
          </Svg>
          <ChartAxes
            scales={scales}
            categories={categories}
            formatTick={formatTick}
          />
          {selectedIndex !== null && readings[selectedIndex] && (
            <ChartTooltip
              reading={readings[selectedIndex]}
              anchorX={scales.x(selectedIndex)}
              chartWidth={width}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexGrow: 1,
    minHeight: MIN_CHART_HEIGHT,
    maxHeight: 2 * MIN_CHART_HEIGHT,
  },
  // `locationX` is relative to the touched view, so no child may receive the touch.
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
