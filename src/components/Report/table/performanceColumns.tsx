import type { TFunction } from 'i18next';

import type { Performance } from '../../../services/api/schema';
import type { Tone } from '../../../theme';
import { formatScorePercent } from '../../../utils/scores';
import { InlineMeter } from '../Meter';
import type { TableColumn } from './types';

type PerformanceColumn = TableColumn<{ performance: Performance }>;

function buildMeterColumn(
  key: keyof Performance,
  label: string,
  tone: Tone,
): PerformanceColumn {
  return {
    key,
    label,
    widthWeight: 2.2,
    getValue: row => row.performance[key],
    formatValue: formatScorePercent,
    renderCell: row => (
      <InlineMeter label={label} percent={row.performance[key]} tone={tone} />
    ),
  };
}

export function buildPerformanceColumns(t: TFunction): PerformanceColumn[] {
  return [
    buildMeterColumn('averagePercent', t('reports.averageScore'), 'indigo'),
    buildMeterColumn('completionPercent', t('reports.completion'), 'amber'),
  ];
}
