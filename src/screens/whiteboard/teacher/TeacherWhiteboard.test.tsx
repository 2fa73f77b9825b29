import { act, screen, waitFor, within } from '@testing-library/react-native';

import { buildPage } from '../../../../test/builders/pages';
import { buildPlan } from '../../../../test/builders/plans';
import {
  buildPoll,
  buildSavedWhiteboard,
  buildStroke,
  buildWhiteboard,
} from '../../../../test/builders/whiteboards';
import {
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../../test/render';
import { server } from '../../../../test/server';
import { socketServer } from '../../../../test/socketServer';
import {
  renderTeacherWhiteboard,
  startSession,
  VERTICAL_DRAG,
} from '../../../../test/teacherWhiteboard';
import { dragPointer } from '../../../../test/whiteboardPage';
import {
  buildRefusal,
  serveOperationLog,
} from '../../../../test/whiteboardServer';
import {
  LANDSCAPE_PHONE_WINDOW,
  PHONE_WINDOW,
  setWindowSize,
} from '../../../../test/window';

const session = buildWhiteboard();

let log: ReturnType<typeof serveOperationLog>;

beforeEach(() => {
  log = serveOperationLog();
});

it('keeps a sheet open when the phone rotates', async () => {
  setWindowSize(PHONE_WINDOW);
  await startSession();
  await pressButton('Quick poll');

  await act(async () => setWindowSize(LANDSCAPE_PHONE_WINDOW));

  expect(screen.getByText('Yes or no')).toBeOnTheScreen();
});

it('keeps the screen awake', async () => {
  await startSession();

  expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();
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
  server.setResponse('post', '/whiteboard-sessions/{session_id}/end', session);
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
  socketServer.setHandler('session:join', () => buildRefusal('session_ended'));
  await act(async () => socketServer.setReachable(true));
  server.setResponse('post', '/whiteboard-sessions/{session_id}/resume', () => {
    log = serveOperationLog();
    return { writerId: 'writer-1', whiteboard: buildSavedWhiteboard() };
  });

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

  await renderTeacherWhiteboard();
  await pressButton('Continue this board');

  await waitFor(() => expect(log.operations).toHaveLength(1));
});

it('names the co-teacher whose session is already live', async () => {
  await renderTeacherWhiteboard({ liveSession: session });

  expect(
    await screen.findByText('Vikram Sethi is already live'),
  ).toBeOnTheScreen();
});

it('offers to start again after a failed start', async () => {
  server.setError(
    'post',
    '/classes/{class_id}/whiteboard-sessions',
    500,
    'internal_error',
  );

  await renderTeacherWhiteboard();

  await screen.findByText(/Something went wrong/);
  expect(
    screen.getByRole('button', { name: 'Start live whiteboard' }),
  ).toBeOnTheScreen();
});

describe('Save to plan', () => {
  const route = '/whiteboard-sessions/{session_id}/save-to-plan';

  it('saves the last non-empty page to the chosen plan when the current page is empty', async () => {
    const plan = buildPlan({ title: 'Fractions' });
    server.setResponse('get', '/plans', buildPage([plan]));
    server.setResponse('post', route, plan);
    await startSession([buildStroke()]);
    await pressButton('New page');

    await pressButton('Save to plan');
    await pressControl('radio', /Fractions/);
    await pressButton('Save 1 page');

    await screen.findByText('Page saved to “Fractions”');
    expect(server.listRequests('post', route)[0].body).toMatchObject({
      planId: plan.id,
      pages: [{ index: 0 }],
    });
  });

  it('shows an empty state while every page is empty', async () => {
    await startSession();

    await pressButton('Save to plan');

    expect(screen.getByText('The board is empty')).toBeOnTheScreen();
  });
});
