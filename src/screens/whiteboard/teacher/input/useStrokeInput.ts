import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type {
  PagePointer,
  PointerHandlers,
} from '../../../../components/ZoomablePage/usePageGestures';
import type { Drawing, StrokeStyle } from '../../../../services/api/schema';
import type { Sample } from '../../../../services/whiteboard/geometry';
import { DEFAULT_PRESSURE } from '../../../../services/whiteboard/strokes';
import { WhiteboardWriter } from '../../../../services/whiteboard/WhiteboardWriter';

/** A longer line continues as a new stroke, which bounds the cost of redrawing the draft. */
const MAX_SAMPLE_COUNT = 1000;
const MIN_SAMPLE_DISTANCE = 1.5;
const SLOW_FINGER_PRESSURE = 62;
const FAST_FINGER_PRESSURE = 35;
const PRESSURE_SMOOTHING = 0.25;

/** A finger has no pressure, so its line gets thinner as it gets faster. */
function createSample(
  { x, y, isStylus, force }: PagePointer,
  previous: Sample | undefined,
): Sample {
  'worklet';
  if (isStylus && force > 0) {
    return { x, y, pressure: 100 * Math.sqrt(force) };
  }
  if (!previous) {
    return { x, y, pressure: DEFAULT_PRESSURE };
  }
  const distance = Math.hypot(x - previous.x, y - previous.y);
  const target = Math.max(
    FAST_FINGER_PRESSURE,
    SLOW_FINGER_PRESSURE - distance,
  );
  return {
    x,
    y,
    pressure:
      previous.pressure + (target - previous.pressure) * PRESSURE_SMOOTHING,
  };
}

/** Input of the pen, the highlighter and the shapes. It draws into `samples` on the UI thread. */
export function useStrokeInput(
  writer: WhiteboardWriter,
  page: Drawing,
  style: StrokeStyle,
  samples: SharedValue<Sample[]>,
): PointerHandlers {
  const isPointerDown = useSharedValue(false);
  const isFreehand = !style.shape;

  // The draft stays until the finished stroke has rendered, so that the line does not flicker.
  useEffect(() => {
    scheduleOnUI(() => {
      if (!isPointerDown.get()) {
        samples.set([]);
      }
    });
  }, [page, isPointerDown, samples]);

  const startStroke = (sample: Sample): void =>
    writer.recorder.startStroke(
      { pageIndex: writer.getWhiteboard().currentPage, style },
      sample,
    );
  const addSample = (sample: Sample): void => writer.recorder.addSample(sample);
  const finishStroke = (): void => writer.finishStroke();
  const cancelStroke = (): void => writer.recorder.cancelStroke();

  function beginDraft(sample: Sample): void {
    'worklet';
    samples.set([sample]);
    scheduleOnRN(startStroke, sample);
  }

  return {
    onDown: pointer => {
      'worklet';
      isPointerDown.set(true);
      beginDraft(createSample(pointer, undefined));
      return true;
    },
    onMove: pointer => {
      'worklet';
      const current = samples.get();
      const previous = current[current.length - 1];
      if (
        previous &&
        Math.hypot(pointer.x - previous.x, pointer.y - previous.y) <
          MIN_SAMPLE_DISTANCE
      ) {
        return;
      }
      const sample = createSample(pointer, previous);
      samples.set([...current, sample]);
      scheduleOnRN(addSample, sample);
      if (isFreehand && current.length + 1 >= MAX_SAMPLE_COUNT) {
        scheduleOnRN(finishStroke);
        beginDraft(sample);
      }
    },
    onUp: () => {
      'worklet';
      isPointerDown.set(false);
      scheduleOnRN(finishStroke);
    },
    onCancel: () => {
      'worklet';
      isPointerDown.set(false);
      samples.set([]);
      scheduleOnRN(cancelStroke);
    },
  };
}
