import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { formatScorePercent, getScoreTone } from '../../utils/scores';

export function ScoreBadge({
  percent,
}: {
  percent: number | null;
}): ReactElement {
  return (
    <Badge label={formatScorePercent(percent)} tone={getScoreTone(percent)} />
  );
}
