import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildClass } from '../../../test/builders/classes';
import {
  buildClassReport,
  buildComparisonRow,
  buildDashboard,
  buildSummary,
} from '../../../test/builders/reports';
import {
  pressButton,
  pressControl,
  renderTab,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import { setWindowSize, TABLET_WINDOW } from '../../../test/window';

const NO_DATA = { averagePercent: null, completionPercent: null };

function getLastQuery(route: Parameters<typeof server.listRequests<'get'>>[1]) {
  return server.listRequests('get', route).at(-1).query;
}

async function selectFilter(chipLabel: string, optionLabel: string) {
  await pressButton(chipLabel);
  await pressControl('radio', optionLabel);
}

async function pickDate(fieldName: RegExp, date: string) {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByLabelText('Date picker'), date);
}

async function submitCustomRange(startDate: string, endDate: string) {
  await selectFilter('Last 90 days', 'Custom range');
  await pickDate(/^From/, startDate);
  await pickDate(/^To/, endDate);
  await pressButton('Show these dates');
}

beforeEach(() => {
  server.setResponse('get', '/analytics/filters', {
    grades: ['8'],
    subjects: ['Maths'],
  });
  server.setResponse('get', '/analytics/performance', buildDashboard());
  server.setResponse('get', '/analytics/at-risk', {
    count: 96,
    change: null,
    countsById: {},
  });
});

it('shows the other figures while the at-risk count loads', async () => {
  server.setResponse('get', '/analytics/at-risk', () => new Promise(() => {}));

  await renderTab('groupManager', 'Dashboard');

  expect(await screen.findByText('71.4%')).toBeOnTheScreen();
});

it('retries a failed at-risk count', async () => {
  server.setError('get', '/analytics/at-risk', 400, 'bad_request');
  await renderTab('groupManager', 'Dashboard');
  await screen.findByText("Didn't load. Retry");
  server.setResponse('get', '/analytics/at-risk', {
    count: 96,
    change: null,
    countsById: {},
  });

  await pressButton("Didn't load. Retry");

  expect(await screen.findByText('96')).toBeOnTheScreen();
});

it("pads a percentage's change to one decimal", async () => {
  server.setResponse(
    'get',
    '/analytics/performance',
    buildDashboard([], buildSummary({ completionChange: 5 })),
  );

  await renderTab('viewer', 'Dashboard');

  expect(await screen.findByText('5.0')).toBeOnTheScreen();
});

it('says in which direction a figure changed', async () => {
  server.setResponse(
    'get',
    '/analytics/performance',
    buildDashboard([], buildSummary({ averageChange: -3.2 })),
  );

  await renderTab('viewer', 'Dashboard');

  expect(
    await screen.findByLabelText('Down 3.2 from the previous period'),
  ).toBeOnTheScreen();
});

it('shows a dash for a figure without data', async () => {
  const rows = [buildComparisonRow('Hillview', { performance: NO_DATA })];
  server.setResponse('get', '/analytics/performance', buildDashboard(rows));

  await renderTab('groupManager', 'Dashboard');

  expect(await screen.findByLabelText('Average score –')).toHaveTextContent(
    '–',
  );
});

it('sorts by a pressed column, with rows without data last', async () => {
  const rows = [
    buildComparisonRow('Hillview', { performance: NO_DATA }),
    buildComparisonRow('Lakeside', {
      performance: { ...NO_DATA, averagePercent: 0 },
    }),
    buildComparisonRow('Riverside'),
  ];
  server.setResponse('get', '/analytics/performance', buildDashboard(rows));
  setWindowSize(TABLET_WINDOW);
  await renderTab('groupManager', 'Dashboard');

  await pressButton('Sort by Average score');
  await pressButton('Sorted by Average score, descending');

  const names = screen.getAllByText(/^(Hill|Lake|River)/);
  expect(names.map(name => name.props.children)).toEqual([
    'Lakeside',
    'Riverside',
    'Hillview',
  ]);
});

it('keeps the sort when a filter changes', async () => {
  server.setResponse(
    'get',
    '/analytics/performance',
    buildDashboard([buildComparisonRow('Hillview')]),
  );
  await renderTab('groupManager', 'Dashboard');
  await selectFilter('Sorted by Name, ascending', 'Students');

  await selectFilter('All grades', 'Grade 8');

  expect(
    await screen.findByRole('button', {
      name: 'Sorted by Students, descending',
    }),
  ).toBeOnTheScreen();
});

describe('update time', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('says that loaded figures are current', async () => {
    await renderTab('viewer', 'Dashboard');

    expect(
      await screen.findByText(/Updated a few seconds ago/),
    ).toBeOnTheScreen();
  });

  it('shows the age of the cached figures while offline', async () => {
    await renderTab('viewer', 'Dashboard');
    await screen.findByText('71.4%');
    await setOnline(false);

    await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));

    expect(screen.getByText(/Updated 2 minutes ago/)).toBeOnTheScreen();
  });

  it('is absent offline for a tab without cached figures', async () => {
    await renderTab('viewer', 'Dashboard');
    await screen.findByText('71.4%');
    await setOnline(false);

    await pressControl('tab', 'Teacher usage');

    expect(screen.queryByText(/Updated/)).toBeNull();
  });
});

it('keeps the filters when it opens a school', async () => {
  server.setResponse(
    'get',
    '/analytics/performance',
    buildDashboard([buildComparisonRow('Hillview')]),
  );
  await renderTab('groupManager', 'Dashboard');
  await selectFilter('All grades', 'Grade 8');
  await selectFilter('All subjects', 'Maths');

  await pressButton(/^Hillview/);

  expect(getLastQuery('/analytics/performance')).toEqual({
    schoolId: 'Hillview',
    grade: '8',
    subject: 'Maths',
    dayCount: '90',
  });
});

it('keeps the date range when it opens a class', async () => {
  const rows = [buildComparisonRow('Maths 8A', { schoolClass: buildClass() })];
  server.setResponse('get', '/analytics/performance', buildDashboard(rows));
  server.setResponse(
    'get',
    '/analytics/classes/{class_id}',
    buildClassReport(),
  );
  await renderTab('viewer', 'Dashboard');
  await submitCustomRange('2026-09-01', '2026-12-18');

  await pressButton(/^Maths 8A/);

  await screen.findByText('Anaya Rao');
  expect(getLastQuery('/analytics/classes/{class_id}')).toEqual({
    startDate: '2026-09-01',
    endDate: '2026-12-18',
  });
});

it.each([
  ['2026-08-31', "The end can't be before the start."],
  ['2028-09-01', 'Choose two years or less.'],
])(
  'refuses the range from 2026-09-01 to %s',
  async (endDate, expectedMessage) => {
    await renderTab('viewer', 'Dashboard');

    await submitCustomRange('2026-09-01', endDate);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

it('shows the student counts on a phone when it sorts by them', async () => {
  server.setResponse(
    'get',
    '/analytics/performance',
    buildDashboard([buildComparisonRow('Hillview')]),
  );
  await renderTab('groupManager', 'Dashboard');

  await selectFilter('Sorted by Name, ascending', 'Students');

  expect(screen.getByText(/^812 students/)).toBeOnTheScreen();
});

it("explains that the classes' at-risk counts differ from the total", async () => {
  const rows = [buildComparisonRow('Maths 8A', { schoolClass: buildClass() })];
  server.setResponse('get', '/analytics/performance', buildDashboard(rows));
  server.setResponse('get', '/analytics/at-risk', {
    count: 0,
    change: null,
    countsById: { 'Maths 8A': 1 },
  });

  await renderTab('viewer', 'Dashboard');

  expect(
    await screen.findByText(/at risk in one class but not overall/),
  ).toBeOnTheScreen();
});

it('suggests other filters if no class matches', async () => {
  await renderTab('viewer', 'Dashboard');

  await selectFilter('All grades', 'Grade 8');

  expect(
    await screen.findByText('Try another grade or subject.'),
  ).toBeOnTheScreen();
});

it('reports a failed export', async () => {
  const { platform } = await renderTab('viewer', 'Dashboard');
  platform.files.shareDownload.mockRejectedValue(new Error('Timeout'));

  await pressButton('Export CSV');

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
});
