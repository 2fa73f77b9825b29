import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildAddition,
  buildPoll,
  buildSavedWhiteboard,
  buildTextStroke,
  buildWhiteboard,
  buildWhiteboardPage,
} from '../../../../test/builders/whiteboards';
import {
  pressButton,
  pressControl,
  renderScreen,
  renderTab,
} from '../../../../test/render';
import { server } from '../../../../test/server';
import { socketServer } from '../../../../test/socketServer';
import { layOutPage } from '../../../../test/whiteboardPage';
import { serveOperationLog } from '../../../../test/whiteboardServer';
import type {
  SavedWhiteboard,
  WhiteboardSummary,
} from '../../../services/api/schema';

const session = buildWhiteboard();

const whiteboardOnSecondPage = {
  session: buildWhiteboard({ currentPage: 1 }),
  pages: [buildWhiteboardPage(0), buildWhiteboardPage(1)],
};

function setLiveSession(liveSession: WhiteboardSummary | null) {
  server.setResponse('get', '/classes/{class_id}/whiteboard', {
    schoolClass: session.schoolClass,
    liveSession,
    interruptedSession: null,
  });
  server.setResponse('get', '/live-whiteboard-sessions', {
    items: liveSession ? [liveSession] : [],
  });
}

function emitEvent(event: string, payload: unknown) {
  return act(async () => socketServer.emitEvent(event, payload));
}

function announceLiveSession(liveSession: WhiteboardSummary | null) {
  setLiveSession(liveSession);
  return emitEvent('session:status', { sessionId: session.id });
}

async function openWhiteboard(
  liveSession: WhiteboardSummary | null,
  whiteboard?: Partial<SavedWhiteboard>,
) {
  serveOperationLog();
  setLiveSession(liveSession);
  server.setResponse(
    'get',
    '/whiteboard-sessions/{session_id}/content',
    buildSavedWhiteboard(whiteboard),
  );
  await renderScreen('student', 'LiveWhiteboard', { classId: session.classId });
}

async function joinSession(whiteboard?: Partial<SavedWhiteboard>) {
  await openWhiteboard(session, whiteboard);
  await layOutPage();
}

describe('live session', () => {
  it('shows Live now on Home without a refresh', async () => {
    setLiveSession(null);
    await renderTab('student', 'Home');

    await announceLiveSession(session);

    expect(
      await screen.findByRole('button', { name: 'Join class' }),
    ).toBeOnTheScreen();
  });

  it('waits for the teacher, then opens the whiteboard', async () => {
    await openWhiteboard(null);
    await screen.findByText('Waiting for teacher…');

    await announceLiveSession(session);

    expect(
      await screen.findByRole('img', { name: 'Whiteboard' }),
    ).toBeOnTheScreen();
  });

  it("shows the teacher's new text", async () => {
    await joinSession();

    await emitEvent(
      'stroke:add',
      buildAddition(1, buildTextStroke('Hypotenuse')),
    );

    expect(await screen.findByText('Hypotenuse')).toBeOnTheScreen();
  });

  it('shows Reconnecting while the socket is down', async () => {
    await joinSession(whiteboardOnSecondPage);
    await screen.findByText(/Page 2 of 2/);

    act(() => socketServer.setReachable(false));

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('shows Session ended', async () => {
    await joinSession();

    await announceLiveSession(null);

    expect(await screen.findByText('Session ended')).toBeOnTheScreen();
  });

  it('has no page controls while scrolling is locked', async () => {
    await joinSession(whiteboardOnSecondPage);

    await screen.findByText(/Page 2 of 2/);

    expect(screen.queryByRole('button', { name: 'Previous page' })).toBeNull();
  });

  it('returns from an earlier page with Back to live', async () => {
    await joinSession({ ...whiteboardOnSecondPage, isScrollLocked: false });
    await pressButton('Previous page');

    await pressButton('Back to live');

    expect(
      screen.getByRole('button', { name: 'Page 2 / 2' }),
    ).toBeOnTheScreen();
  });

  it("returns to the teacher's page when scrolling becomes locked", async () => {
    await joinSession({ ...whiteboardOnSecondPage, isScrollLocked: false });
    await pressButton('Previous page');

    await emitEvent('lock:scroll', {
      type: 'lock:scroll',
      sequence: 1,
      isLocked: true,
    });

    expect(screen.getByText(/Page 2 of 2/)).toBeOnTheScreen();
  });

  it('announces a new poll to screen readers', async () => {
    await joinSession();

    await emitEvent('poll:change', buildPoll());

    await screen.findByText('Quick poll');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Quick poll: What do you think?',
    );
  });

  it('retries a failed load', async () => {
    server.setError(
      'get',
      '/classes/{class_id}/whiteboard',
      500,
      'internal_error',
    );
    await renderScreen('student', 'LiveWhiteboard', {
      classId: session.classId,
    });
    await screen.findByRole('button', { name: 'Retry' });
    setLiveSession(null);

    await pressButton('Retry');

    expect(await screen.findByText('Waiting for teacher…')).toBeOnTheScreen();
  });

  it('sends the answer to a poll', async () => {
    await joinSession();
    server.setResponse('put', '/polls/{poll_id}/vote', buildPoll());
    await emitEvent('poll:change', buildPoll());

    await pressControl('radio', 'No');

    await screen.findByText(/Answer sent/);
    expect(server.listRequests('put', '/polls/{poll_id}/vote')[0].body).toEqual(
      { optionIndex: 1 },
    );
  });
});
