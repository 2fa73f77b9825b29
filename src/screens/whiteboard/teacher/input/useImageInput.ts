import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { shallow } from 'zustand/shallow';

import type { PointerHandlers } from '../../../../components/ZoomablePage/usePageGestures';
import type { ImageFrame } from '../../../../services/api/schema';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type Point,
} from '../../../../services/whiteboard/geometry';
import { PageEditor } from '../../../../services/whiteboard/PageEditor';
import { moveFrame, resizeFrame } from './imageFrames';

/** In page units. On a portrait phone, twice this is a touch target. */
const HANDLE_RADIUS = 100;

interface ImageDrag {
  start: Point;
  isResize: boolean;
}

interface ImageInput {
  /** Follows the pointer on the UI thread. The page changes when the pointer lifts. */
  frame: SharedValue<ImageFrame | null>;
  handlers: PointerHandlers;
}

export function useImageInput(
  editor: PageEditor,
  savedFrame: ImageFrame | null,
): ImageInput {
  const frame = useSharedValue(savedFrame);
  const drag = useSharedValue<ImageDrag | null>(null);

  useEffect(() => frame.set(savedFrame), [frame, savedFrame]);

  function saveFrame(imageFrame: ImageFrame | null): void {
    if (!shallow(imageFrame, savedFrame)) {
      editor.changePage({ imageFrame });
    }
  }

  const handlers: PointerHandlers = {
    onDown: ({ x, y }) => {
      'worklet';
      if (!savedFrame) {
        return false;
      }
      const right = (savedFrame.x + savedFrame.width) * PAGE_WIDTH;
      const bottom = (savedFrame.y + savedFrame.height) * PAGE_HEIGHT;
      const isResize = Math.hypot(x - right, y - bottom) <= HANDLE_RADIUS;
      const isInside =
        x >= savedFrame.x * PAGE_WIDTH &&
        x <= right &&
        y >= savedFrame.y * PAGE_HEIGHT &&
        y <= bottom;
      drag.set({ start: { x, y }, isResize });
      return isResize || isInside;
    },
    onMove: ({ x, y }) => {
      'worklet';
      const current = drag.get();
      if (current && savedFrame) {
        const offset = { x: x - current.start.x, y: y - current.start.y };
        frame.set(
          current.isResize
            ? resizeFrame(savedFrame, offset)
            : moveFrame(savedFrame, offset),
        );
      }
    },
    onUp: () => {
      'worklet';
      scheduleOnRN(saveFrame, frame.get());
    },
    onCancel: () => {
      'worklet';
      frame.set(savedFrame);
    },
  };
  return { frame, handlers };
}
