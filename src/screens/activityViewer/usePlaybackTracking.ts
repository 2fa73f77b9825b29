import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import type { PlaybackListeners } from '../../components/VideoPlayer/usePlayback';
import type { ReportProgress } from '../../hooks/queries/useProgress';
import type { Progress } from '../../services/api/schema';
import { PlaybackTracker } from './PlaybackTracker';

const REPORT_INTERVAL_MS = 10_000;

interface PlaybackTracking extends PlaybackListeners {
  percent: number;
  initialPositionSec: number;
}

/** Reports playback at an interval, and at once on completion, on a stop and on unmount. */
export function usePlaybackTracking(
  progress: Progress | undefined,
  reportProgress: ReportProgress | undefined,
): PlaybackTracking {
  const [tracker] = useState(
    () => new PlaybackTracker(progress?.positionSec ?? 0),
  );
  const [trackedPercent, setTrackedPercent] = useState(0);
  const durationSec = useRef(0);
  const needsFinalReport = useRef(false);
  const percent = Math.max(trackedPercent, progress?.percent ?? 0);
  const savedRanges = progress?.playedRanges;

  // A refetch can bring seconds that were played on another device.
  useEffect(() => tracker.addRanges(savedRanges ?? []), [tracker, savedRanges]);

  function sendReport(isInterim: boolean): void {
    reportProgress?.(
      Math.max(percent, tracker.calculatePercent(durationSec.current)),
      {
        playedRanges: tracker.listRanges(),
        positionSec: Math.floor(tracker.positionSec),
        durationSec: durationSec.current,
        isInterim,
      },
    );
  }

  const sendInterimReport = useThrottledCallback(
    () => sendReport(true),
    REPORT_INTERVAL_MS,
  );

  function sendFinalReport(): void {
    if (needsFinalReport.current) {
      needsFinalReport.current = false;
      sendInterimReport.cancel();
      sendReport(false);
    }
  }

  const handleUnmount = useEffectEvent(sendFinalReport);
  useEffect(() => () => handleUnmount(), []);

  function recordPosition(positionSec: number, videoDurationSec: number): void {
    durationSec.current = Math.max(1, Math.floor(videoDurationSec));
    needsFinalReport.current = true;
    tracker.recordPosition(positionSec);
    const newPercent = tracker.calculatePercent(durationSec.current);
    setTrackedPercent(newPercent);
    if (newPercent === 100 && percent < 100) {
      sendFinalReport();
    } else {
      sendInterimReport();
    }
  }

  return {
    percent,
    initialPositionSec: tracker.positionSec,
    onPlayed: recordPosition,
    onSeek: positionSec => tracker.recordSeek(positionSec),
    onStop: sendFinalReport,
  };
}
