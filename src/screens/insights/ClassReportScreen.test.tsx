import { screen } from '@testing-library/react-native';

import { buildClassReport, buildSummary } from '../../../test/builders/reports';
import { pressButton, pressControl, renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

const REPORT_ROUTE = '/analytics/classes/{class_id}';

async function renderReport(report = buildClassReport()) {
  server.setResponse('get', REPORT_ROUTE, report);
  await renderScreen('viewer', 'ClassReport', { classId: 'class-1' });
  await screen.findByText('Students at risk');
}

it('explains a class without students', async () => {
  await renderReport(buildClassReport({ students: [] }));

  expect(screen.getByText('No students yet')).toBeOnTheScreen();
});

it('keeps the title while another date range loads', async () => {
  await renderReport();
  server.setResponse('get', REPORT_ROUTE, () => new Promise(() => undefined));

  await pressButton('Last 90 days');
  await pressControl('radio', 'Last 7 days');

  expect(screen.getByRole('heading', { name: 'Maths 8A' })).toBeOnTheScreen();
});

it('replaces the charts with one empty state if there is no data', async () => {
  const performance = { averagePercent: null, completionPercent: null };

  await renderReport(
    buildClassReport({ summary: buildSummary({ performance }) }),
  );

  expect(
    screen.getByText('No homework or results in these dates'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Score distribution')).toBeNull();
});
