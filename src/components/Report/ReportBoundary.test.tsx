import { screen } from '@testing-library/react-native';

import {
  buildClassReport,
  buildDashboard,
  buildStudentReport,
} from '../../../test/builders/reports';
import {
  pressButton,
  renderScreen,
  renderTab,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import { DEFAULT_DATE_RANGE } from './dateRanges';

describe.each([
  {
    name: 'Dashboard',
    route: '/analytics/performance',
    response: buildDashboard(),
    renderReport: () => renderTab('viewer', 'Dashboard'),
  },
  {
    name: 'ClassReport',
    route: '/analytics/classes/{class_id}',
    response: buildClassReport(),
    renderReport: () =>
      renderScreen('viewer', 'ClassReport', { classId: 'class-1' }),
  },
  {
    name: 'SchoolReport',
    route: '/analytics/performance',
    response: buildDashboard(),
    renderReport: () =>
      renderScreen('groupManager', 'SchoolReport', {
        filters: { schoolId: 'school-1', dateRange: DEFAULT_DATE_RANGE },
      }),
  },
  {
    name: 'StudentReport',
    route: '/analytics/students/{student_id}',
    response: buildStudentReport(),
    renderReport: () =>
      renderScreen('viewer', 'StudentReport', { studentId: 'student-1' }),
  },
] as const)('$name', ({ route, response, renderReport }) => {
  it('shows a skeleton while the report loads', async () => {
    server.setResponse('get', route, () => new Promise(() => undefined));

    await renderReport();

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('loads the report on Retry after a failure', async () => {
    server.setError('get', route, 400, 'bad_request');
    await renderReport();
    await screen.findByText("That didn't load");
    server.setResponse('get', route, response);

    await pressButton('Retry');

    expect(await screen.findByText('71.4%')).toBeOnTheScreen();
  });

  it('says that an uncached report is not available offline', async () => {
    await setOnline(false);

    await renderReport();

    expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  });
});
