import { fireEvent, render, screen } from '@testing-library/react-native';
import fastCheck from 'fast-check';

import { formatScorePercent } from '../../utils/scores';
import { BarChart, LineChart } from '.';
import { selectLabelIndexes } from './chartLayout';

const CHART_WIDTH = 320;

function buildChartProps(values: (number | null)[]) {
  return {
    title: 'Trend',
    categories: values.map((_, index) => ({
      axisLabel: `W${index + 1}`,
      description: `Week ${index + 1}`,
    })),
    series: { name: 'Score', color: 'black', values },
    formatValue: formatScorePercent,
    formatTick: String,
    emptyMessage: 'No results',
  };
}

function renderLineChart(values: (number | null)[]) {
  const { series, ...props } = buildChartProps(values);
  render(<LineChart {...props} series={[series]} />);
}

function measureChart() {
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH, height: 200 } },
  });
}

function touchChart(locationX: number) {
  fireEvent(screen.getByRole('img'), 'responderGrant', {
    nativeEvent: { locationX },
  });
}

it('describes every value to screen readers', () => {
  renderLineChart([61.5, null]);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Trend. Week 1: Score 61.5%. Week 2: Score –',
  );
});

it.each([[[]], [[null, null]]])('shows the empty message for %j', values => {
  renderLineChart(values);

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it.each([
  [[61.5], 0, '61.5%'],
  [[61.5, 70.5, 82.5], CHART_WIDTH / 2, '70.5%'],
  [[61.5, 70.5, 82.5], CHART_WIDTH, '82.5%'],
])(
  'shows the value of %j nearest to a touch at %d',
  (values, x, expectedText) => {
    renderLineChart(values);
    measureChart();

    touchChart(x);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('hides the value on a second touch', () => {
  renderLineChart([61.5]);
  measureChart();
  touchChart(100);

  touchChart(100);

  expect(screen.queryByText('61.5%')).toBeNull();
});

it('labels an axis of counts with whole numbers only', () => {
  render(<BarChart {...buildChartProps([0, 1])} />);

  measureChart();

  const labels = screen.getAllByText(/^[\d.]+$/);
  expect(labels.map(label => label.props.children)).toEqual(['0', '1']);
});

it('never selects axis labels that overlap', () => {
  fastCheck.assert(
    fastCheck.property(fastCheck.integer({ min: 1, max: 366 }), count => {
      const bandWidth = CHART_WIDTH / count;

      const [first, second = Infinity] = selectLabelIndexes(
        count,
        bandWidth,
        60,
      );

      expect(Math.round((second - first) * bandWidth)).toBeGreaterThanOrEqual(
        60,
      );
    }),
  );
});
