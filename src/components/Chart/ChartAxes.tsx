import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { useFontStyle } from '../../theme';
import { Text } from '../Text';
import {
  type ChartCategory,
  type ChartScales,
  selectLabelIndexes,
  X_LABEL_WIDTH,
  Y_AXIS_WIDTH,
} from './chartLayout';

const MAX_FONT_SCALE = 1.15;
/** A character's width, plus its share of the gap between two labels. */
const DISTANCE_PER_CHARACTER = 11;

interface ChartAxesProps {
  scales: ChartScales;
  categories: ChartCategory[];
  formatTick: (value: number) => string;
}

/** The labels are native text, because SVG text does not shape Devanagari on every platform. */
export function ChartAxes({
  scales: { x, y, yTicks, bandWidth },
  categories,
  formatTick,
}: ChartAxesProps): ReactElement {
  const { lineHeight } = useFontStyle('badge');
  const labels = categories.map(category => category.axisLabel);
  const labelDistance =
    Math.max(...labels.map(label => label.length)) * DISTANCE_PER_CHARACTER;

  return (
    <>
      {yTicks.map(tick => (
        <AxisLabel
          key={tick}
          text={formatTick(tick)}
          style={[styles.yLabel, { top: y(tick) - lineHeight / 2 }]}
        />
      ))}
      {selectLabelIndexes(labels.length, bandWidth, labelDistance).map(
        index => (
          <AxisLabel
            key={index}
            text={labels[index]}
            style={[styles.xLabel, { left: x(index) - X_LABEL_WIDTH / 2 }]}
          />
        ),
      )}
    </>
  );
}

interface AxisLabelProps {
  text: string | undefined;
  style: StyleProp<TextStyle>;
}

function AxisLabel({ text, style }: AxisLabelProps): ReactElement {
  return (
    <Text
      variant="badge"
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={style}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  yLabel: { position: 'absolute', left: 0, width: Y_AXIS_WIDTH },
  xLabel: {
    position: 'absolute',
    bottom: 0,
    width: X_LABEL_WIDTH,
    textAlign: 'center',
  },
});
