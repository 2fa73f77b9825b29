import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildPoll,
  buildStroke,
  buildTextStroke,
  buildWhiteboard,
  buildWhiteboardPage,
} from '../../../../test/builders/whiteboards';
import { pressButton, renderScreen, setOnline } from '../../../../test/render';
import { server } from '../../../../test/server';
import { countStrokes, layOutPage } from '../../../../test/whiteboardPage';

const SESSION_ROUTE = '/whiteboard-sessions/{session_id}';

function serveSession(session = buildWhiteboard()) {
  server.setResponse('get', SESSION_ROUTE, {
    session,
    polls: [buildPoll({ isOpen: false, counts: [3, 1] })],
    ownVotes: {},
  });
  server.setResponse(
    'get',
    '/whiteboard-sessions/{session_id}/pages/{page_index}',
    buildWhiteboardPage(0, [buildStroke(1), buildTextStroke('c = 5', 3)]),
  );
}

function renderReplay() {
  return renderScreen('student', 'WhiteboardReplay', {
    sessionId: buildWhiteboard().id,
  });
}

async function openReplay() {
  serveSession();
  await renderReplay();
  await layOutPage();
}

it('opens on the finished page, with its shared poll', async () => {
  await openReplay();

  expect(screen.getByText('c = 5')).toBeOnTheScreen();
  expect(screen.getByText('4 answers')).toBeOnTheScreen();
});

it('hides the later strokes when the scrubber moves back', async () => {
  await openReplay();

  fireEvent(
    screen.getByTestId('scrubber-track', { includeHiddenElements: true }),
    'valueChange',
    500,
  );

  expect(screen.queryByText('c = 5')).toBeNull();
});

it('redraws the page in half the time at double speed', async () => {
  await openReplay();
  await pressButton('Speed 1×');
  jest.useFakeTimers();

  fireEvent.press(screen.getByRole('button', { name: 'Replay' }));
  expect(countStrokes()).toBe(0);

  act(() => jest.advanceTimersByTime(950));
  expect(screen.getByText('c = 5')).toBeOnTheScreen();
});

it('shows a skeleton while the session loads', async () => {
  server.setResponse('get', SESSION_ROUTE, () => new Promise(() => undefined));

  await renderReplay();

  expect(screen.getByLabelText(/^Loading/)).toBeOnTheScreen();
});

it('shows an empty state for a session without pages', async () => {
  serveSession(buildWhiteboard({ contentPageIndexes: [] }));

  await renderReplay();

  expect(await screen.findByText('No pages')).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  server.setError('get', SESSION_ROUTE, 500, 'internal_error');
  await renderReplay();
  await screen.findByRole('button', { name: 'Retry' });
  serveSession();

  await pressButton('Retry');

  expect(await screen.findByText('4 answers')).toBeOnTheScreen();
});

it('keeps the page offline', async () => {
  await openReplay();

  await setOnline(false);

  expect(screen.getByText('c = 5')).toBeOnTheScreen();
});
