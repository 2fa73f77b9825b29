import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders/pages';
import {
  buildTeacherUsage,
  buildUsageSummary,
} from '../../../test/builders/reports';
import { pressButton, pressControl, renderTab } from '../../../test/render';
import { server } from '../../../test/server';

async function renderUsage() {
  const result = await renderTab('viewer', 'Dashboard');
  await pressControl('tab', 'Teacher usage');
  return result;
}

function setTeachers(teachers = [buildTeacherUsage()]) {
  server.setResponse('get', '/analytics/teachers', buildPage(teachers));
}

beforeEach(() => {
  server.setResponse('get', '/analytics/usage', buildUsageSummary());
  setTeachers();
});

it('shows 0 active days for a teacher without events', async () => {
  setTeachers([buildTeacherUsage({ activeDays: 0 })]);

  await renderUsage();

  expect(
    await screen.findByLabelText(/^Meera Iyer.*Active days 0$/),
  ).toBeOnTheScreen();
});

it('charts the selected metric on a phone', async () => {
  await renderUsage();

  await pressButton('Active days');
  await pressControl('radio', 'Sessions run');

  expect(
    screen.getByRole('img', { name: /Sessions run 9$/ }),
  ).toBeOnTheScreen();
});

it('explains a school without teachers', async () => {
  setTeachers([]);

  await renderUsage();

  expect(await screen.findByText('No teachers to show')).toBeOnTheScreen();
});

it('loads the teachers on Retry after a failure', async () => {
  server.setError('get', '/analytics/teachers', 400, 'bad_request');
  await renderUsage();
  await screen.findByText('Weekly trend');
  await screen.findByText("That didn't load");
  setTeachers();

  await pressButton('Retry');

  expect(await screen.findByText('Meera Iyer')).toBeOnTheScreen();
});

it('shares the teacher table in its order, under a readable name', async () => {
  const { platform } = await renderUsage();
  await pressButton('Sorted by Name, ascending');
  await pressControl('radio', 'Sessions run');

  await pressButton('Export CSV');

  expect(platform.files.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'https://school.example/analytics/teachers.csv?dayCount=90&sortKey=sessionsRun&isDescending=true',
      fileName: 'Riverside School - Teacher usage - 4 Jan – 9 Jan 2027.csv',
    }),
  );
});
