export { BarChart } from './BarChart';
export { CHART_HEIGHT, type ChartSeries } from './chartLayout';
export { ChartLegend } from './ChartLegend';
export { LineChart } from './LineChart';
