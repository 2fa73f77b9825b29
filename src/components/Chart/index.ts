export { BarChart } from './BarChart';
export { MIN_CHART_HEIGHT, type ChartCategory } from './chartLayout';
export { ChartLegend } from './ChartLegend';
export { ChartPlaceholder } from './ChartPlaceholder';
export { LineChart } from './LineChart';
