import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { opacities, spacing } from '../../theme';
import { ChartFrame } from './ChartFrame';
import { type ChartProps, type ChartSeries, listValues } from './chartLayout';

const MAX_BAR_WIDTH = 48;
const BAR_FRACTION_OF_BAND = 0.7;

interface BarChartProps extends ChartProps {
  series: ChartSeries;
}

/** Plots counts from zero. */
export function BarChart({ series, ...props }: BarChartProps): ReactElement {
  return (
    <ChartFrame
      {...props}
      series={[series]}
      domain={[0, Math.max(1, ...listValues([series]))]}
      renderMarks={({ x, y, bandWidth }, selectedIndex) => {
        const width = Math.min(MAX_BAR_WIDTH, bandWidth * BAR_FRACTION_OF_BAND);
        return series.values.map((value, index) => (
          <Rect
            key={index}
            x={x(index) - width / 2}
            y={y(value ?? 0)}
            width={width}
            height={y(0) - y(value ?? 0)}
            rx={Math.min(spacing.xs, width / 2)}
            fill={series.color}
            opacity={
              selectedIndex === null || selectedIndex === index
                ? 1
                : opacities.disabled
            }
          />
        ));
      }}
    />
  );
}
