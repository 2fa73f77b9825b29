import { buildMedia } from '../../../test/builders/plans';
import { buildStroke } from '../../../test/builders/whiteboards';
import { isStrokeTouched } from './hitTesting';
import { applyOperation, EMPTY_PAGE, EMPTY_WHITEBOARD } from './operations';
import { PageEditor } from './PageEditor';
import { type Edit, listPageEdits } from './pageEdits';
import { createTextStroke } from './strokes';

function createEditor() {
  let whiteboard = EMPTY_WHITEBOARD;
  const submitEdit = (edit: Edit) => {
    whiteboard = applyOperation(whiteboard, {
      ...edit,
      sequence: whiteboard.sequence + 1,
    });
  };
  return { editor: new PageEditor(() => whiteboard, submitEdit), submitEdit };
}

describe('PageEditor', () => {
  it('restores the strokes and the image when Clear is undone', () => {
    const { editor } = createEditor();
    const page = {
      strokes: [buildStroke()],
      image: buildMedia(),
      imageFrame: { x: 0, y: 0, width: 1, height: 1 },
    };
    editor.changePage(page);

    editor.changePage(EMPTY_PAGE);
    editor.undoChange();

    expect(editor.getCurrentPage()).toEqual(page);
  });

  it('returns an erased stroke to its index', () => {
    const { editor } = createEditor();
    const strokes = [buildStroke(1), buildStroke(2)];
    editor.changePage({ strokes });

    editor.changePage({ strokes: strokes.slice(1) });
    editor.undoChange();

    expect(editor.getCurrentPage().strokes).toEqual(strokes);
  });

  it('keeps a history for each page', () => {
    const { editor, submitEdit } = createEditor();
    editor.addStroke(buildStroke());

    submitEdit({ type: 'page:add', pageIndex: 1 });
    expect(editor.canUndo()).toBe(false);

    submitEdit({ type: 'page:change', pageIndex: 0 });
    expect(editor.canUndo()).toBe(true);
  });

  it('redoes an undone change', () => {
    const { editor } = createEditor();
    editor.addStroke(buildStroke());

    editor.undoChange();
    editor.redoChange();

    expect(editor.getCurrentPage().strokes).toEqual([buildStroke()]);
  });

  it('cannot redo after a new change', () => {
    const { editor } = createEditor();
    editor.addStroke(buildStroke(1));
    editor.undoChange();

    editor.addStroke(buildStroke(2));

    expect(editor.canRedo()).toBe(false);
  });
});

it("splits a large change into edits within the server's limit", () => {
  const strokes = Array.from({ length: 45 }, (_item, index) =>
    buildStroke(index),
  );

  const edits = listPageEdits(0, EMPTY_PAGE, { ...EMPTY_PAGE, strokes });

  expect(edits.map(edit => edit.strokes.length)).toEqual([20, 20, 5]);
});

it('moves a text away from the edge so that it fits the page', () => {
  const { points } = createTextStroke(
    { tool: 'text', color: '#000000', width: 50 },
    { x: 1590, y: 990 },
    'Hypotenuse',
  );

  expect(points).toEqual([0.8188, 0.93, 1, 1]);
});

describe('isStrokeTouched', () => {
  const centre = { x: 800, y: 500 };
  const box = [0.25, 0.25, 0.75, 0.75];

  it('finds a stroke that a fast drag crosses between two pointer events', () => {
    expect(
      isStrokeTouched(
        buildStroke(),
        [
          { x: 800, y: 100 },
          { x: 800, y: 900 },
        ],
        5,
      ),
    ).toBe(true);
  });

  it('spares a stroke just outside the radius', () => {
    const point = { x: 800, y: 509 };

    expect(isStrokeTouched(buildStroke(), [point, point], 5)).toBe(false);
  });

  it.each(['rectangle', 'ellipse'] as const)(
    'spares a %s when erasing inside it',
    shape => {
      expect(
        isStrokeTouched(
          buildStroke(1, { tool: 'shape', shape, points: box }),
          [centre, centre],
          5,
        ),
      ).toBe(false);
    },
  );

  it('finds a text anywhere in its box', () => {
    expect(
      isStrokeTouched(
        buildStroke(1, { tool: 'text', points: box }),
        [centre, centre],
        0,
      ),
    ).toBe(true);
  });
});
