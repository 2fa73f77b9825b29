import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type Point,
} from '../src/services/whiteboard/geometry';

/** Waits for a page and gives it a size at which one dp is one page unit. */
export async function layOutPage() {
  const layout = { width: PAGE_WIDTH, height: PAGE_HEIGHT };
  fireEvent(await screen.findByTestId('page-viewport'), 'layout', {
    nativeEvent: { layout },
  });
}

export function countStrokes() {
  return screen.queryAllByTestId('stroke').length;
}

/** Drags a finger through `points`, or a stylus if `pressure` is given. */
export async function dragPointer(points: Point[], pressure?: number) {
  const pointer = pressure
    ? { pointerType: PointerType.STYLUS, stylusData: { pressure } }
    : { pointerType: PointerType.TOUCH };
  const [first, ...others] = points.map(point => ({ ...point, ...pointer }));
  const gesture = createGestureController('page-input');
  await act(async () => {
    gesture.begin(first);
    gesture.activate(first);
    others.forEach(event => gesture.update(event));
    gesture.end();
  });
}
