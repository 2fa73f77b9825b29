import { useEffect, useState } from 'react';

import { clampValue } from '../../../utils/clampValue';
import type { Timeline } from './timeline';

const FRAME_INTERVAL_MS = 33;
const MAX_SPEED = 8;

export interface Playback {
  durationMs: number;
  positionMs: number;
  isPlaying: boolean;
  speed: number;
  togglePlaying: () => void;
  seekTo: (positionMs: number) => void;
  cycleSpeed: () => void;
}

/** The clock of `timeline`. It rests at the end, apart from the first timeline's autoplay. */
export function usePlayback(
  timeline: Timeline,
  shouldAutoplay: boolean,
): Playback {
  const { durationMs } = timeline;
  const [currentTimeline, setCurrentTimeline] = useState(timeline);
  const [positionMs, setPositionMs] = useState(shouldAutoplay ? 0 : durationMs);
  const [isStarted, setIsStarted] = useState(shouldAutoplay);
  const [speed, setSpeed] = useState(1);
  const isPlaying = isStarted && positionMs < durationMs;

  function seekTo(targetMs: number): void {
    setPositionMs(clampValue(targetMs, 0, durationMs));
    setIsStarted(false);
  }

  if (timeline !== currentTimeline) {
    setCurrentTimeline(timeline);
    seekTo(durationMs);
  }

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    let lastTickMs = Date.now();
    const timer = setInterval(() => {
      const elapsedMs = Date.now() - lastTickMs;
      lastTickMs += elapsedMs;
      setPositionMs(current =>
        Math.min(current + elapsedMs * speed, durationMs),
      );
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, speed, durationMs]);

  return {
    durationMs,
    positionMs,
    isPlaying,
    speed,
    togglePlaying: () => {
      setPositionMs(positionMs < durationMs ? positionMs : 0);
      setIsStarted(!isPlaying);
    },
    seekTo,
    cycleSpeed: () => setSpeed(speed === MAX_SPEED ? 1 : 2 * speed),
  };
}
