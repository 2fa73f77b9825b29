import type { Tone } from '../theme';
import { formatPercent } from './format';

const GOOD_PERCENT = 70;
const PASS_PERCENT = 50;

/** "3/5" */
export function formatScore(score: number, maxScore: number): string {
  return `${score}/${maxScore}`;
}

/** "60.0%". The server has rounded `percent`; this only pads it. */
export function formatScorePercent(percent: number | null): string {
  return percent === null ? formatPercent(null) : `${percent.toFixed(1)}%`;
}

export function getScoreTone(percent: number | null): Tone {
  if (percent === null) {
    return 'neutral';
  }
  if (percent >= GOOD_PERCENT) {
    return 'green';
  }
  return percent >= PASS_PERCENT ? 'amber' : 'red';
}

/** Adds in hundredths, the precision of points, so that 0.1 + 0.2 is 0.3. */
export function sumPoints(points: number[]): number {
  return points.reduce((sum, item) => sum + Math.round(item * 100), 0) / 100;
}
