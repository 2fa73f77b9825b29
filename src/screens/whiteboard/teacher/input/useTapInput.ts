import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PointerHandlers } from '../../../../components/ZoomablePage/usePageGestures';
import type { Point } from '../../../../services/whiteboard/geometry';

/** Calls `onTap` with the point where a pointer went down, once it lifts. */
export function useTapInput(onTap: (point: Point) => void): PointerHandlers {
  const downPoint = useSharedValue<Point>({ x: 0, y: 0 });
  return {
    onDown: ({ x, y }) => {
      'worklet';
      downPoint.set({ x, y });
      return true;
    },
    onUp: () => {
      'worklet';
      scheduleOnRN(onTap, downPoint.get());
    },
  };
}
