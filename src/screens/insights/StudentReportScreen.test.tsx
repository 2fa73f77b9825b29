import { screen } from '@testing-library/react-native';

import {
  buildStanding,
  buildStudentReport,
} from '../../../test/builders/reports';
import { pressButton, pressControl, renderScreen } from '../../../test/render';
import { server } from '../../../test/server';
import type { StudentReport } from '../../services/api/schema';

const REPORT_ROUTE = '/analytics/students/{student_id}';

async function renderReport(overrides: Partial<StudentReport> = {}) {
  server.setResponse('get', REPORT_ROUTE, {
    ...buildStudentReport(),
    ...overrides,
  });
  await renderScreen('viewer', 'StudentReport', { studentId: 'student-1' });
  await screen.findByText('Anaya Rao');
}

it('gives the reason for which the student is at risk', async () => {
  await renderReport({
    standing: buildStanding({ riskReasons: ['lowAverage'] }),
  });

  expect(screen.getByText('At risk: Average 41.0%')).toBeOnTheScreen();
});

it('suggests other filters if there is no assignment', async () => {
  await renderReport({ assignments: [] });

  expect(
    screen.getByText('Try a longer date range or another class.'),
  ).toBeOnTheScreen();
});

it("keeps the class filter if the selected class's report fails", async () => {
  await renderReport();
  server.setError('get', REPORT_ROUTE, 400, 'bad_request');

  await pressButton('All classes');
  await pressControl('radio', /^Maths 8A/);

  await screen.findByText("That didn't load");
  expect(screen.getByRole('button', { name: 'Maths 8A' })).toBeOnTheScreen();
});
