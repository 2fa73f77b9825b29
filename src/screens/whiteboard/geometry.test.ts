import fc from 'fast-check';

import { buildStroke } from '../../../test/builders/whiteboards';
import {
  convertToPagePoint,
  FITTED_VIEWPORT,
  panViewport,
  zoomViewport,
} from '../../components/ZoomablePage/viewport';
import { buildTimeline, getReplayFrame } from './replay/timeline';
import {
  createImageFrame,
  moveFrame,
  resizeFrame,
} from './teacher/input/imageFrames';

describe('viewport', () => {
  const container = { width: 800, height: 500 };

  it('centres the page in a portrait container', () => {
    expect(
      convertToPagePoint(
        FITTED_VIEWPORT,
        { width: 400, height: 650 },
        { x: 0, y: 200 },
      ),
    ).toEqual({ x: 0, y: 0 });
  });

  it('keeps the point under a pinch where it is', () => {
    const focus = { x: 200, y: 100 };

    const zoomed = zoomViewport(FITTED_VIEWPORT, container, focus, 2);

    expect(convertToPagePoint(zoomed, container, focus)).toEqual({
      x: 400,
      y: 200,
    });
  });

  it("stops a pan at the page's edge", () => {
    const panned = panViewport({ ...FITTED_VIEWPORT, zoom: 2 }, container, {
      x: 9000,
      y: 9000,
    });

    expect(convertToPagePoint(panned, container, { x: 0, y: 0 })).toEqual({
      x: 0,
      y: 0,
    });
  });
});

it("keeps an image's frame within the server's range after any drags", () => {
  const pixels = fc.integer({ min: 1, max: 4096 });
  const distance = fc.integer({ min: -1600, max: 1600 });
  const offset = fc.record({ x: distance, y: distance });

  fc.assert(
    fc.property(
      fc.record({ width: pixels, height: pixels }),
      offset,
      offset,
      (size, first, second) => {
        const values = Object.values(
          moveFrame(
            resizeFrame(moveFrame(createImageFrame(size), first), second),
            second,
          ),
        );

        expect(values.filter(value => !(value >= 0 && value <= 1))).toEqual([]);
      },
    ),
  );
});

describe('replay timeline', () => {
  it('shortens a long pause between strokes', () => {
    expect(buildTimeline([buildStroke(1), buildStroke(600)]).durationMs).toBe(
      2800,
    );
  });

  it('shows half of a stroke halfway through it', () => {
    const { finishedCount, partialStroke } = getReplayFrame(
      buildTimeline([buildStroke()]),
      900,
    );

    expect([finishedCount, partialStroke.points]).toEqual([0, [0.25, 0.5]]);
  });
});
