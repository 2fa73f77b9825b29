import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import type { ReactVideoProps, VideoRef } from 'react-native-video';

import { clampValue } from '../../utils/clampValue';

const RATES = [1, 1.25, 1.5, 2, 0.75];

export interface PlaybackListeners {
  /** Playback advanced to `positionSec`. */
  onPlayed: (positionSec: number, durationSec: number) => void;
  onSeek: (positionSec: number) => void;
  /** Playback was paused or reached the end. */
  onStop: () => void;
}

export interface Playback {
  status: 'playing' | 'paused' | 'ended';
  isBuffering: boolean;
  positionSec: number;
  /** Zero until the video has loaded. */
  durationSec: number;
  rate: number;
  togglePlaying: () => void;
  seekTo: (positionSec: number) => void;
  cycleRate: () => void;
  videoProps: ReactVideoProps;
}

/** Holds the state outside the video view, so that a remounted view continues where it was. */
export function usePlayback(
  video: RefObject<VideoRef | null>,
  initialPositionSec: number,
  { onPlayed, onSeek, onStop }: PlaybackListeners,
): Playback {
  const [status, setStatus] = useState<Playback['status']>('paused');
  const [isBuffering, setIsBuffering] = useState(false);
  const [positionSec, setPositionSec] = useState(initialPositionSec);
  const [durationSec, setDurationSec] = useState(0);
  const [rate, setRate] = useState(1);

  function seekTo(targetSec: number): void {
    setPositionSec(targetSec);
    setStatus(current => (current === 'ended' ? 'paused' : current));
    onSeek(targetSec);
    video.current?.seek(targetSec);
  }

  function pausePlayback(): void {
    if (status === 'playing') {
      setStatus('paused');
      onStop();
    }
  }

  function startPlayback(): void {
    if (status === 'ended') {
      seekTo(0);
    }
    setStatus('playing');
  }

  function recordPosition(currentSec: number): void {
    // A view also reports its position when it is paused, after loading or seeking.
    if (status === 'playing' && durationSec > 0) {
      setPositionSec(currentSec);
      onPlayed(currentSec, durationSec);
    }
  }

  const handleBackground = useEffectEvent(pausePlayback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        handleBackground();
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    status,
    isBuffering: isBuffering || durationSec === 0,
    positionSec,
    durationSec,
    rate,
    togglePlaying: status === 'playing' ? pausePlayback : startPlayback,
    seekTo: targetSec => {
      if (durationSec > 0) {
        seekTo(clampValue(targetSec, 0, durationSec));
      }
    },
    cycleRate: () => setRate(RATES[RATES.indexOf(rate) + 1] ?? 1),
    videoProps: {
      paused: status !== 'playing',
      rate,
      onLoad: ({ duration }) => {
        setDurationSec(duration);
        seekTo(positionSec < Math.floor(duration) ? positionSec : 0);
      },
      onBuffer: event => setIsBuffering(event.isBuffering),
      onProgress: ({ currentTime }) => recordPosition(currentTime),
      onAudioBecomingNoisy: pausePlayback,
      onEnd: () => {
        recordPosition(durationSec);
        setStatus('ended');
        onStop();
      },
    },
  };
}
