import { act, screen, waitFor, within } from '@testing-library/react-native';

import {
  buildPoll,
  buildSavedWhiteboard,
  buildStroke,
  buildWhiteboard,
  buildWhiteboardPage,
} from '../../../../test/builders/whiteboards';
import { createFakePlatform } from '../../../../test/fakePlatform';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '../../../../test/render';
import { server } from '../../../../test/server';
import { socketServer } from '../../../../test/socketServer';
import {
  countStrokes,
  dragPointer,
  layOutPage,
} from '../../../../test/whiteboardPage';
import {
  buildRefusal,
  serveOperationLog,
} from '../../../../test/whiteboardServer';
import {
  LANDSCAPE_PHONE_WINDOW,
  PHONE_WINDOW,
  setWindowSize,
} from '../../../../test/window';
import * as strokePaths from '../../../components/DrawingView/strokePath';
import type { ClassWhiteboard, Stroke } from '../../../services/api/schema';

const session = buildWhiteboard();
const VERTICAL_DRAG = [
  { x: 800, y: 100 },
  { x: 800, y: 400 },
  { x: 800, y: 900 },
];

let log: ReturnType<typeof serveOperationLog>;

async function openWhiteboard(
  whiteboard: Partial<ClassWhiteboard> = {},
  platform = createFakePlatform(),
) {
  server.setResponse('get', '/classes/{class_id}/whiteboard', {
    schoolClass: session.schoolClass,
    liveSession: null,
    interruptedSession: null,
    ...whiteboard,
  });
  await renderScreen(
    'teacher',
    'LiveWhiteboard',
    { classId: session.classId },
    platform,
  );
}

async function startSession(
  strokes: Stroke[] = [],
  platform = createFakePlatform(),
) {
  log = serveOperationLog();
  const whiteboard = buildSavedWhiteboard({
    pages: [buildWhiteboardPage(0, strokes)],
  });
  server.setResponse('post', '/classes/{class_id}/whiteboard-sessions', {
    writerId: 'writer-1',
    whiteboard,
  });
  await openWhiteboard({}, platform);
  await layOutPage();
}

it('keeps a sheet open when the phone rotates', async () => {
  setWindowSize(PHONE_WINDOW);
  await startSession();
  await pressButton('Quick poll');

  await act(async () => setWindowSize(LANDSCAPE_PHONE_WINDOW));

  expect(screen.getByText('Yes or no')).toBeOnTheScreen();
});

describe('tools', () => {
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
});

describe('session', () => {
  it('keeps the screen awake', async () => {
    const platform = {
      ...createFakePlatform(),
      KeepAwake: jest.fn(() => null),
    };

    await startSession([], platform);

    expect(platform.KeepAwake).toHaveBeenCalled();
  });

  it('opens the names of absent students from the connected count', async () => {
    await startSession();
    server.setResponse('get', '/whiteboard-sessions/{session_id}/presence', {
      connected: [{ id: '1', displayName: 'Anaya Rao' }],
      absent: [{ id: '2', displayName: 'Dev Kapoor' }],
    });
    act(() =>
      socketServer.emitEvent('presence:count', {
        sessionId: session.id,
        connectedCount: 1,
        studentCount: 2,
      }),
    );

    await pressButton('1 of 2');

    expect(
      within(await screen.findByLabelText('Not here')).getByText('Dev Kapoor'),
    ).toBeOnTheScreen();
  });

  it('opens a poll in two taps and follows its results', async () => {
    await startSession();
    server.setResponse(
      'post',
      '/whiteboard-sessions/{session_id}/polls',
      buildPoll({ counts: [0, 0] }),
    );

    await pressButton('Quick poll');
    await pressButton(/^Yes or no/);
    act(() =>
      socketServer.emitEvent(
        'poll:results',
        buildPoll({ revision: 5, counts: [3, 1] }),
      ),
    );

    expect(await screen.findByLabelText('Yes')).toHaveAccessibilityValue({
      now: 75,
    });
  });

  it('ends with the number of its last operation', async () => {
    await startSession();
    server.setResponse(
      'post',
      '/whiteboard-sessions/{session_id}/end',
      session,
    );
    await dragPointer(VERTICAL_DRAG);

    await pressButton('End session');
    await pressDialogButton('End the session?', 'End session');

    expect(await screen.findByText('Session ended')).toBeOnTheScreen();
    expect(
      server.listRequests('post', '/whiteboard-sessions/{session_id}/end')[0]
        .body,
    ).toEqual({ sequence: 1, title: 'Triangles' });
  });

  it('asks before leaving', async () => {
    await startSession();

    await pressButton('Back');

    expect(await screen.findByText('Leave the whiteboard?')).toBeOnTheScreen();
  });

  it('delivers pending strokes when a timed-out whiteboard is continued', async () => {
    await startSession();
    act(() => socketServer.setReachable(false));
    await dragPointer(VERTICAL_DRAG);
    socketServer.setHandler('session:join', () =>
      buildRefusal('session_ended'),
    );
    await act(async () => socketServer.setReachable(true));
    server.setResponse(
      'post',
      '/whiteboard-sessions/{session_id}/resume',
      () => {
        log = serveOperationLog();
        return { writerId: 'writer-1', whiteboard: buildSavedWhiteboard() };
      },
    );

    await pressButton('Continue this board');

    await waitFor(() => expect(log.operations).toHaveLength(1));
  });

  it('offers to continue a timed-out whiteboard whose only stroke predates a restart', async () => {
    await startSession();
    act(() => socketServer.setReachable(false));
    await dragPointer(VERTICAL_DRAG);
    await screen.unmountAsync();
    socketServer.setReachable(true);
    server.setResponse('post', '/whiteboard-sessions/{session_id}/resume', {
      writerId: 'writer-2',
      whiteboard: buildSavedWhiteboard(),
    });

    await openWhiteboard();
    await pressButton('Continue this board');

    await waitFor(() => expect(log.operations).toHaveLength(1));
  });

  it('names the co-teacher whose session is already live', async () => {
    await openWhiteboard({ liveSession: session });

    expect(
      await screen.findByText('Vikram Sethi is already live'),
    ).toBeOnTheScreen();
  });
});
