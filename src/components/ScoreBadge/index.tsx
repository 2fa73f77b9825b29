import type { ReactElement } from 'react';

import { formatScorePercent, getScoreTone } from '../../utils/scores';
import { Badge } from '../Badge';

export function ScoreBadge({
  percent,
}: {
  percent: number | null;
}): ReactElement {
  return (
    <Badge label={formatScorePercent(percent)} tone={getScoreTone(percent)} />
  );
}
