import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { ChartFrame } from './ChartFrame';
import {
  type ChartProps,
  type ChartScales,
  type ChartSeries,
  listValues,
} from './chartLayout';

const LINE_WIDTH = 2.5;
const POINT_RADIUS = 3;
const MARKED_POINT_RADIUS = 5;
/** The y axis starts here or lower, so that a small change does not look like a large one. */
const MAX_AXIS_START_PERCENT = 40;

interface LineChartProps extends ChartProps {
  series: ChartSeries[];
}

/** Plots percentages. A line joins its series' values across the categories that have none. */
export function LineChart(props: LineChartProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ChartFrame
      {...props}
      domain={[
        Math.min(MAX_AXIS_START_PERCENT, ...listValues(props.series)),
        100,
      ]}
      renderMarks={(scales, selectedIndex) => (
        <>
          {selectedIndex !== null && (
            <Line
              x1={scales.x(selectedIndex)}
              x2={scales.x(selectedIndex)}
              y1={scales.y.range()[0]}
              y2={scales.y.range()[1]}
              stroke={colors.controlBorder}
            />
          )}
          {props.series.map(series => (
            <SeriesLine
              key={series.name}
              series={series}
              scales={scales}
              selectedIndex={selectedIndex}
            />
          ))}
        </>
      )}
    />
  );
}

interface SeriesLineProps {
  series: ChartSeries;
  scales: ChartScales;
  selectedIndex: number | null;
}

function SeriesLine({
  series: { values, color, dashArray },
  scales: { x, y },
  selectedIndex,
}: SeriesLineProps): ReactElement {
  const { colors } = useTheme();
  const points = values.map((value, index): [number, number] | null =>
    value === null ? null : [x(index), y(value)],
  );
  const definedPoints = points.filter(point => point !== null);
  const hasGaps = definedPoints.length < points.length;
  const markedPoint =
    selectedIndex === null ? definedPoints.at(-1) : points[selectedIndex];
  return (
    <>
      <Path
        d={line()(definedPoints) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={LINE_WIDTH}
        strokeDasharray={dashArray}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hasGaps &&
        definedPoints.map(([cx, cy]) => (
          <Circle key={cx} cx={cx} cy={cy} r={POINT_RADIUS} fill={color} />
        ))}
      {markedPoint && (
        <Circle
          cx={markedPoint[0]}
          cy={markedPoint[1]}
          r={MARKED_POINT_RADIUS}
          fill={color}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </>
  );
}
