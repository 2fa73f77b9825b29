import { useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PointerHandlers } from '../../../../components/ZoomablePage/usePageGestures';
import type { Point, Sample } from '../../../../services/whiteboard/geometry';
import { isStrokeTouched } from '../../../../services/whiteboard/hitTesting';
import { PageEditor } from '../../../../services/whiteboard/PageEditor';
import { DEFAULT_PRESSURE } from '../../../../services/whiteboard/strokes';

const TRAIL_SAMPLE_COUNT = 8;

/** Removes the strokes that the pointer touches. One drag is one undo step. */
export function useEraserInput(
  editor: PageEditor,
  radius: number,
  trail: SharedValue<Sample[]>,
): PointerHandlers {
  const lastPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const hasErased = useRef(false);

  function startErasing(): void {
    hasErased.current = false;
  }

  function eraseBetween(start: Point, end: Point): void {
    const page = editor.getCurrentPage();
    const strokes = page.strokes.filter(
      stroke => !isStrokeTouched(stroke, [start, end], radius),
    );
    if (strokes.length === page.strokes.length) {
      return;
    }
    if (hasErased.current) {
      editor.amendPage({ strokes });
    } else {
      editor.changePage({ strokes });
    }
    hasErased.current = true;
  }

  return {
    // Nothing is erased yet, since this may be the first finger of a pinch.
    onDown: pointer => {
      'worklet';
      lastPoint.set(pointer);
      scheduleOnRN(startErasing);
      return true;
    },
    onMove: ({ x, y }) => {
      'worklet';
      scheduleOnRN(eraseBetween, lastPoint.get(), { x, y });
      lastPoint.set({ x, y });
      trail.set(
        [...trail.get(), { x, y, pressure: DEFAULT_PRESSURE }].slice(
          -TRAIL_SAMPLE_COUNT,
        ),
      );
    },
    onUp: () => {
      'worklet';
      scheduleOnRN(eraseBetween, lastPoint.get(), lastPoint.get());
      trail.set([]);
    },
    onCancel: () => {
      'worklet';
      trail.set([]);
    },
  };
}
