import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { formatDecimalPercent, getScoreTone } from './reportFormats';

export function ScoreBadge({
  percent,
}: {
  percent: number | null;
}): ReactElement {
  return (
    <Badge label={formatDecimalPercent(percent)} tone={getScoreTone(percent)} />
  );
}
