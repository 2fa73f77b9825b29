import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildMedia } from '../../../../test/builders/plans';
import {
  buildStroke,
  buildTextStroke,
} from '../../../../test/builders/whiteboards';
import { fillField, pressButton, pressControl } from '../../../../test/render';
import {
  startSession,
  VERTICAL_DRAG,
} from '../../../../test/teacherWhiteboard';
import { countStrokes, dragPointer } from '../../../../test/whiteboardPage';
import { serveOperationLog } from '../../../../test/whiteboardServer';
import * as strokePaths from '../../../components/DrawingView/strokePath';

let log: ReturnType<typeof serveOperationLog>;

beforeEach(() => {
  log = serveOperationLog();
});

it("sends a stylus's stroke with normalised points and its pressure", async () => {
  await startSession();

  await dragPointer(VERTICAL_DRAG, 0.81);

  expect(log.operations).toMatchObject([
    {
      strokes: [
        {
          tool: 'pen',
          points: [0.5, 0.1, 0.5, 0.4, 0.5, 0.9],
          pressures: [90, 90, 90],
        },
      ],
    },
  ]);
});

it('ignores fingers once a stylus has been used', async () => {
  await startSession();
  await dragPointer(VERTICAL_DRAG, 0.5);

  await dragPointer(VERTICAL_DRAG);

  expect(countStrokes()).toBe(1);
});

it('sends a shape as its two ends, in the chosen colour and width', async () => {
  await startSession();
  await pressControl('switch', 'Shapes');
  await pressControl('switch', 'Arrow');
  await pressControl('radio', 'Red');
  await pressControl('radio', 'Thick');

  await dragPointer(VERTICAL_DRAG);

  expect(log.operations).toMatchObject([
    {
      strokes: [
        {
          shape: 'arrow',
          color: '#D92D35',
          width: 14,
          points: [0.5, 0.1, 0.5, 0.9],
        },
      ],
    },
  ]);
});

it('undoes one drag of the eraser in one step', async () => {
  await startSession([
    buildStroke(1),
    buildStroke(2, { points: [0.25, 0.2, 0.75, 0.2] }),
  ]);
  await pressControl('switch', 'Eraser');

  await dragPointer(VERTICAL_DRAG);
  expect(countStrokes()).toBe(0);

  await pressButton('Undo');
  expect(countStrokes()).toBe(2);
});

it('adds a text where the page is tapped', async () => {
  await startSession();
  await pressControl('switch', 'Text');

  await dragPointer([{ x: 100, y: 100 }]);
  await fillField('Text', 'Hypotenuse');
  await pressButton('Done');

  expect(log.operations).toMatchObject([
    { strokes: [{ tool: 'text', text: 'Hypotenuse' }] },
  ]);
});

it('renders only the new stroke on a page with 2,000 strokes', async () => {
  await startSession(
    Array.from({ length: 2000 }, (_item, index) => buildStroke(index)),
  );
  const getStrokePath = jest.spyOn(strokePaths, 'getStrokePath');

  await dragPointer(VERTICAL_DRAG);

  expect(getStrokePath.mock.calls).toEqual([log.operations[0].strokes]);
});

it('changes the page from its thumbnail', async () => {
  await startSession();
  await pressButton('New page');

  await pressControl('radio', 'Page 1');

  expect(log.operations.at(-1)).toMatchObject({
    type: 'page:change',
    pageIndex: 0,
  });
});

describe('an existing text', () => {
  beforeEach(async () => {
    await startSession([buildTextStroke('c = 4')]);
    await pressControl('switch', 'Text');
    await dragPointer([{ x: 800, y: 500 }]);
  });

  it('is replaced by its edit', async () => {
    await fillField('Text', 'c = 5');
    await pressButton('Done');

    expect(log.operations).toMatchObject([
      { strokeIds: ['stroke-1'] },
      { strokes: [{ text: 'c = 5' }] },
    ]);
  });

  it('is removed when it is emptied', async () => {
    await fillField('Text', ' ');
    await pressButton('Done');

    expect(log.operations).toMatchObject([{ strokeIds: ['stroke-1'] }]);
  });

  it('prompts before its edit is discarded', async () => {
    await fillField('Text', 'c = 5');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an inserted image', () => {
  beforeEach(async () => {
    const { platform } = await startSession();
    jest
      .spyOn(Image, 'getSize')
      .mockImplementationOnce((_url, onSuccess) => onSuccess(1600, 1000));
    platform.pickers.pickMedia.mockResolvedValue({
      status: 'picked',
      file: {
        uri: 'file:///map.png',
        name: 'map.png',
        mimeType: 'image/png',
        sizeBytes: 1000,
      },
    });
    platform.files.uploadFile.mockResolvedValue({
      status: 201,
      body: JSON.stringify(buildMedia({ kind: 'image' })),
    });
    await pressControl('switch', 'Image');
    await pressButton('Library');
    await screen.findByText('Drag the image or its corner');
  });

  it('moves with a drag', async () => {
    await dragPointer([
      { x: 800, y: 500 },
      { x: 0, y: 0 },
    ]);

    await waitFor(() =>
      expect(log.operations.at(-1)).toMatchObject({
        imageFrame: { x: 0, y: 0 },
      }),
    );
  });

  it('returns to the pen on a page without an image', async () => {
    await pressButton('New page');

    expect(screen.getByRole('switch', { name: 'Pen' })).toBeChecked();
  });
});
