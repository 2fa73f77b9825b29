import { type ReactElement, useEffect } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { DraftLayer } from '../../../components/DrawingView/DraftLayer';
import type { StrokeStyle } from '../../../services/api/schema';
import type { Sample } from '../../../services/whiteboard/geometry';
import { BATCH_INTERVAL_MS } from '../../../services/whiteboard/StrokeBatcher';
import { WhiteboardViewer } from '../../../services/whiteboard/WhiteboardViewer';

const REVEAL_TIMING = {
  duration: 1.5 * BATCH_INTERVAL_MS,
  easing: Easing.linear,
};

interface RemoteDraftLayerProps {
  viewer: WhiteboardViewer;
  pageIndex: number;
}

/** Renders only when a stroke starts or ends. It disappears in the commit that adds the stroke. */
export function RemoteDraftLayer({
  viewer,
  pageIndex,
}: RemoteDraftLayerProps): ReactElement | null {
  const style = useStore(viewer.draftStore, ({ draft }) =>
    draft?.pageIndex === pageIndex ? draft.style : null,
  );
  return style && <RevealedDraft viewer={viewer} style={style} />;
}

interface RevealedDraftProps {
  viewer: WhiteboardViewer;
  style: StrokeStyle;
}

/** Reveals each batch of samples gradually, so that the stroke grows without jumps. */
function RevealedDraft({
  viewer: { draftStore },
  style,
}: RevealedDraftProps): ReactElement {
  const samples = useSharedValue<Sample[]>([]);
  const visibleCount = useSharedValue(0);
  const visibleSamples = useDerivedValue(() =>
    samples.get().slice(0, Math.ceil(visibleCount.get())),
  );

  // Each stroke has its own `style` object, so a new stroke restarts this effect.
  useEffect(() => {
    function revealSamples(): void {
      const { draft } = draftStore.getState();
      if (draft?.style === style) {
        samples.set(draft.samples);
        visibleCount.set(withTiming(draft.samples.length, REVEAL_TIMING));
      }
    }
    visibleCount.set(0);
    revealSamples();
    return draftStore.subscribe(revealSamples);
  }, [draftStore, style, samples, visibleCount]);

  return <DraftLayer style={style} samples={visibleSamples} />;
}
