import {
  type ComposedGesture,
  type PanGestureEvent,
  PointerType,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type Point,
} from '../../services/whiteboard/geometry';
import { clampValue } from '../../utils/clampValue';
import {
  convertToPagePoint,
  panViewport,
  type Size,
  type Viewport,
  zoomViewport,
} from './viewport';

/** A pointer's position on the page, in page units. */
export interface PagePointer extends Point {
  isStylus: boolean;
  /** From 0 to 1. It is 0 for a pointer that reports none. */
  force: number;
}

/** Worklets that receive a single pointer's input. */
export interface PointerHandlers {
  /** Returns whether to take the pointer. One that is not taken moves the page. */
  onDown: (pointer: PagePointer) => boolean;
  onMove?: (pointer: PagePointer) => void;
  onUp: () => void;
  /** Called instead of `onUp` when a second finger turns the touch into a pinch. */
  onCancel?: () => void;
}

interface PageGestureOptions {
  viewport: SharedValue<Viewport>;
  container: Size;
  handlers: PointerHandlers | undefined;
  onZoomEnd: (zoom: number) => void;
}

export function usePageGestures({
  viewport,
  container,
  handlers,
  onZoomEnd,
}: PageGestureOptions): ComposedGesture {
  const takenPointer = useSharedValue<'finger' | 'stylus' | null>(null);

  function readPointer(
    event: PanGestureEvent,
  ): PagePointer & { isOnPage: boolean } {
    'worklet';
    const point = convertToPagePoint(viewport.get(), container, event);
    const x = clampValue(point.x, 0, PAGE_WIDTH);
    const y = clampValue(point.y, 0, PAGE_HEIGHT);
    return {
      x,
      y,
      isOnPage: x === point.x && y === point.y,
      isStylus: event.pointerType === PointerType.STYLUS,
      // `stylusData` is undefined for a finger, despite its type.
      force: clampValue(event.stylusData?.pressure ?? 0, 0, 1),
    };
  }

  function cancelFinger(pointerCount: number): void {
    'worklet';
    if (pointerCount > 1 && takenPointer.get() === 'finger') {
      takenPointer.set(null);
      handlers?.onCancel?.();
    }
  }

  const input = usePanGesture({
    testID: 'page-input',
    enabled: handlers !== undefined,
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      const pointer = readPointer(event);
      if (pointer.isOnPage && handlers?.onDown(pointer)) {
        takenPointer.set(pointer.isStylus ? 'stylus' : 'finger');
      }
    },
    onUpdate: event => {
      if (takenPointer.get()) {
        handlers?.onMove?.(readPointer(event));
      }
    },
    // A tap never activates the gesture, so its end is known only from `onFinalize`.
    onFinalize: event => {
      cancelFinger(event.numberOfPointers);
      if (takenPointer.get()) {
        takenPointer.set(null);
        handlers?.onUp();
      }
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onTouchesDown: event => cancelFinger(event.numberOfTouches),
    onUpdate: ({ changeX, changeY }) => {
      if (!takenPointer.get()) {
        viewport.set(
          panViewport(viewport.get(), container, { x: changeX, y: changeY }),
        );
      }
    },
  });

  const pinch = usePinchGesture({
    testID: 'page-pinch',
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      if (!takenPointer.get()) {
        viewport.set(
          zoomViewport(
            viewport.get(),
            container,
            { x: focalX, y: focalY },
            scaleChange,
          ),
        );
      }
    },
    onDeactivate: () => scheduleOnRN(onZoomEnd, viewport.get().zoom),
  });

  return useSimultaneousGestures(input, pan, pinch);
}
