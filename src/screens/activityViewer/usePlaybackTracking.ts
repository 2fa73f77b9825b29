import { useEffect, useRef, useState } from 'react';
import type { ReactVideoEvents } from 'react-native-video';
import { useThrottledCallback } from 'use-debounce';

import type { ReportProgress } from '../../hooks/queries/useProgress';
import type { Progress } from '../../services/api/schema';
import { PlaybackTracker } from './PlaybackTracker';

const REPORT_INTERVAL_MS = 10_000;

interface PlaybackTracking {
  percent: number;
  /** Returns the position from which a newly loaded player continues. */
  getResumePosition: () => number;
  videoEvents: Required<
    Pick<ReactVideoEvents, 'onLoad' | 'onProgress' | 'onSeek' | 'onEnd'>
  >;
}

/** Reports playback at an interval, on completion, at the end of the video and on unmount. */
export function usePlaybackTracking(
  progress: Progress | undefined,
  reportProgress: ReportProgress | undefined,
): PlaybackTracking {
  const [tracker] = useState(
    () =>
      new PlaybackTracker(
        progress?.playedRanges ?? [],
        progress?.positionSec ?? 0,
      ),
  );
  const [trackedPercent, setTrackedPercent] = useState(0);
  const durationSec = useRef(0);
  const percent = Math.max(trackedPercent, progress?.percent ?? 0);

  const reportPlayback = useThrottledCallback(() => {
    reportProgress?.(
      Math.max(percent, tracker.calculatePercent(durationSec.current)),
      {
        playedRanges: tracker.listRanges(),
        positionSec: Math.floor(tracker.positionSec),
        durationSec: durationSec.current,
      },
    );
  }, REPORT_INTERVAL_MS);

  useEffect(() => () => reportPlayback.flush(), [reportPlayback]);

  function recordPosition(positionSec: number): void {
    if (durationSec.current === 0) {
      return;
    }
    tracker.recordPosition(positionSec);
    const newPercent = tracker.calculatePercent(durationSec.current);
    setTrackedPercent(newPercent);
    reportPlayback();
    if (newPercent === 100 && percent < 100) {
      reportPlayback.flush();
    }
  }

  return {
    percent,
    getResumePosition: () =>
      tracker.positionSec < durationSec.current ? tracker.positionSec : 0,
    videoEvents: {
      onLoad: ({ duration }) => {
        durationSec.current = Math.max(1, Math.floor(duration));
      },
      onProgress: ({ currentTime }) => recordPosition(currentTime),
      onSeek: ({ seekTime }) => tracker.recordSeek(seekTime),
      onEnd: () => {
        recordPosition(durationSec.current);
        reportPlayback.flush();
      },
    },
  };
}
