import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { formatScore } from '../../utils/scores';
import { Badge } from '../Badge';

interface PointsBadgeProps {
  points: number;
  maxPoints: number;
}

export function PointsBadge({
  points,
  maxPoints,
}: PointsBadgeProps): ReactElement {
  const label = formatScore(points, maxPoints);
  if (maxPoints === 0) {
    return <Badge label={label} />;
  }
  if (points === maxPoints) {
    return <Badge label={label} tone="green" icon={Check} />;
  }
  return points === 0 ? (
    <Badge label={label} tone="red" icon={X} />
  ) : (
    <Badge label={label} tone="amber" />
  );
}
