import { screen } from '@testing-library/react-native';

import { buildClassOverview } from '../../../test/builders/classes';
import {
  buildAssessmentAverage,
  buildClassReport,
  buildQuestionAccuracy,
  buildStanding,
  buildStudentReport,
} from '../../../test/builders/reports';
import { pressButton, pressControl, renderTab } from '../../../test/render';
import { server } from '../../../test/server';
import type { ClassReport } from '../../services/api/schema';

const ASSESSMENTS = ['Triangles', 'Ratios'].map(buildAssessmentAverage);

async function renderInsights(report: Partial<ClassReport>) {
  server.setResponse('get', '/classes', { items: [buildClassOverview()] });
  server.setResponse(
    'get',
    '/analytics/classes/{class_id}',
    buildClassReport(report),
  );
  server.setResponse(
    'get',
    '/analytics/assignments/{assignment_id}/assessments/{assessment_id}/questions',
    ({ path }) => ({
      items: path.includes('Ratios') ? [buildQuestionAccuracy()] : [],
    }),
  );
  await renderTab('teacher', 'Insights');
}

it('gives the reasons for which a student is at risk', async () => {
  const standing = buildStanding({
    riskReasons: ['lowAverage', 'lowCompletion'],
    missedAssessmentCount: 2,
  });

  await renderInsights({ students: [standing] });

  expect(
    await screen.findByRole('button', { name: 'Average 41.0%' }),
  ).toHaveTextContent(/2 missed quizzes.*45.0% of due homework done/);
});

it('keeps the sort when the date range changes', async () => {
  await renderInsights({ students: [buildStanding()] });
  await pressButton('Sorted by Name, ascending');
  await pressControl('radio', 'Average score');

  await pressButton('Last 90 days');
  await pressControl('radio', 'Last 30 days');

  expect(
    await screen.findByRole('button', {
      name: 'Sorted by Average score, descending',
    }),
  ).toBeOnTheScreen();
});

it('says so when nobody is at risk', async () => {
  await renderInsights({ students: [buildStanding()] });

  expect(await screen.findByText(/^Nobody is at risk/)).toBeOnTheScreen();
});

it('shows the commonest wrong answers of the selected assessment', async () => {
  await renderInsights({ assessments: ASSESSMENTS });

  await pressButton('Triangles');
  await pressControl('radio', /^Ratios/);

  expect(
    await screen.findByText('Commonest wrong answer: “The base” (9 students)'),
  ).toBeOnTheScreen();
});

it('shows the score distribution of the selected assessment', async () => {
  await renderInsights({ assessments: ASSESSMENTS });

  await pressButton('All quizzes');
  await pressControl('radio', /^Ratios/);

  expect(
    screen.getByRole('img', { name: /60.0% – 69.9%: Results 3/ }),
  ).toBeOnTheScreen();
});

it("opens a student's results", async () => {
  server.setResponse(
    'get',
    '/analytics/students/{student_id}',
    buildStudentReport(),
  );
  await renderInsights({});

  await pressButton(/^Anaya Rao/);

  expect(await screen.findByText('Class average 65.0%')).toBeOnTheScreen();
});

it('guides a teacher who has no classes', async () => {
  server.setResponse('get', '/classes', { items: [] });

  await renderTab('teacher', 'Insights');

  expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
});
