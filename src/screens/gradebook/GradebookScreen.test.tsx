import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildGradebook } from '../../../test/builders/assessments';
import { GRADEBOOK_ROUTE, openGradebook } from '../../../test/gradebook';
import { pressButton, renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';
import { setWindowSize, TABLET_WINDOW } from '../../../test/window';
import { LIVE_REFETCH_INTERVAL_MS } from '../../hooks/queries/useGradebook';
import type { GradebookCell } from '../../services/api/schema';

const OVERRIDE = { extraTimeMin: 5, extraAttempts: 0, closesAt: null };

it.each<[Partial<GradebookCell>, string]>([
  [{ state: 'missing' }, 'Missing'],
  [{ state: 'notStarted', override: OVERRIDE }, 'Not started · Extended'],
  [{ state: 'graded', percent: 60 }, '60.0% · Not released'],
  [{ state: 'released', percent: 0 }, '0.0%'],
  [{ state: 'released', percent: 60, isLate: true }, '60.0% · Late'],
  [{ state: 'released', percent: 60, hasUnseenAnswers: true }, 'Review'],
])('shows the cell %j as %s', async (cell, text) => {
  await openGradebook(buildGradebook([cell]));

  expect(
    await screen.findByRole('button', {
      name: `Anaya Rao · Right triangles · ${text}`,
    }),
  ).toBeVisible();
});

it('does not mount the rows far below the viewport', async () => {
  await openGradebook(buildGradebook(Array(60).fill({})));

  await screen.findByText('Anaya Rao');
  expect(screen.queryByText('Student 60')).toBeNull();
});

it('offers to assign a plan when the class has no assessment', async () => {
  await openGradebook({ ...buildGradebook([]), columns: [] });

  expect(
    await screen.findByRole('button', { name: 'Assign a plan' }),
  ).toBeVisible();
});

it('says that the class has no students', async () => {
  await openGradebook(buildGradebook([]));

  expect(await screen.findByText('No students yet')).toBeVisible();
});

it('shows a skeleton while the gradebook loads', async () => {
  server.setResponse(
    'get',
    GRADEBOOK_ROUTE,
    () => new Promise(() => undefined),
  );

  await renderScreen('teacher', 'Gradebook', { classId: 'class-1' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

it('loads the gradebook on Retry after a failure', async () => {
  await renderScreen('teacher', 'Gradebook', { classId: 'class-1' });
  await screen.findByText("That didn't load");
  server.setResponse('get', GRADEBOOK_ROUTE, buildGradebook([{}]));

  await pressButton('Retry');

  expect(await screen.findByText('Anaya Rao')).toBeVisible();
});

it('keeps showing the gradebook offline', async () => {
  await openGradebook();
  await screen.findByText('Anaya Rao');

  await setOnline(false);

  expect(screen.getByText('Anaya Rao')).toBeVisible();
});

it('opens a submission that arrives after the first load', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  setWindowSize(TABLET_WINDOW);
  await openGradebook(buildGradebook([{ state: 'inProgress' }]));
  await screen.findByText('Choose a result');
  server.setResponse(
    'get',
    GRADEBOOK_ROUTE,
    buildGradebook([{ state: 'submitted' }]),
  );

  await act(() => jest.advanceTimersByTimeAsync(LIVE_REFETCH_INTERVAL_MS));

  expect(
    await screen.findByRole('heading', { name: 'Anaya Rao' }),
  ).toBeVisible();
});

it('exports a file named after the class', async () => {
  const { platform } = await openGradebook();

  await pressButton('Export CSV');

  expect(platform.files.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Gradebook Maths 8A.csv' }),
  );
});

it("changes an assessment's closing date from its column header", async () => {
  const route =
    '/assignments/{assignment_id}/assessments/{assessment_id}/window';
  await openGradebook();
  await pressButton('Right triangles');
  await pressButton(/^Closes on/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), '2099-03-03');

  await pressButton('Save');

  expect(server.listRequests('put', route)).toMatchObject([
    { body: { closesAt: '2099-03-03T18:29:00.000Z' } },
  ]);
});
