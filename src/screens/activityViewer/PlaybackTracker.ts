import type { Progress } from '../../services/api/schema';

type PlayedRanges = Progress['playedRanges'];

const COMPLETION_THRESHOLD_PERCENT = 90;

/** A larger step between two progress events is a seek and not playback. */
const MAX_PLAYBACK_STEP_SEC = 2;

/** Counts the distinct seconds of a video that were played. The server applies the same rule. */
export class PlaybackTracker {
  private readonly playedSeconds = new Set<number>();

  constructor(public positionSec: number) {}

  addRanges(playedRanges: PlayedRanges): void {
    for (const [start, end] of playedRanges) {
      this.addSeconds(start, end);
    }
  }

  recordPosition(positionSec: number): void {
    if (positionSec - this.positionSec <= MAX_PLAYBACK_STEP_SEC) {
      this.addSeconds(Math.floor(this.positionSec), Math.floor(positionSec));
    }
    this.positionSec = positionSec;
  }

  recordSeek(positionSec: number): void {
    this.positionSec = positionSec;
  }

  calculatePercent(durationSec: number): number {
    const playedCount = [...this.playedSeconds].filter(
      second => second < durationSec,
    ).length;
    const percent = Math.floor((100 * playedCount) / durationSec);
    return percent >= COMPLETION_THRESHOLD_PERCENT ? 100 : percent;
  }

  /** Returns the played seconds as sorted, disjoint [start, end) pairs. */
  listRanges(): PlayedRanges {
    const ranges: PlayedRanges = [];
    for (const second of [...this.playedSeconds].sort(
      (first, next) => first - next,
    )) {
      const lastRange = ranges.at(-1);
      if (lastRange?.[1] === second) {
        lastRange[1] = second + 1;
      } else {
        ranges.push([second, second + 1]);
      }
    }
    return ranges;
  }

  private addSeconds(start: number, end: number): void {
    for (let second = start; second < end; second++) {
      this.playedSeconds.add(second);
    }
  }
}
