import { screen } from '@testing-library/react-native';

import { buildAssessment } from '../../../test/builders/assessments';
import { buildPage } from '../../../test/builders/pages';
import { buildPlan } from '../../../test/builders/plans';
import { pressButton, renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';

const plan = buildPlan();
const page = buildPage([plan]);

describe.each([
  ['Tabs', { screen: 'Plans' }, '/plans', page],
  ['ArchivedPlans', undefined, '/plans', page],
  ['PlanEditor', { planId: plan.id }, '/plans/{plan_id}', plan],
  ['PlanPreview', { planId: plan.id }, '/plans/{plan_id}', plan],
  [
    'ChoosePlan',
    { classId: 'class-1' },
    '/classes/{class_id}/assignable-plans',
    page,
  ],
  [
    'AssessmentBuilder',
    { assessmentId: 'assessment-1' },
    '/assessments/{assessment_id}',
    buildAssessment({ title: plan.title }),
  ],
] as const)('%s %j', (name, params, route, response) => {
  it('shows a skeleton while loading', async () => {
    server.setResponse('get', route, () => new Promise(jest.fn()));

    await renderScreen('teacher', name, params);

    expect(
      await screen.findAllByRole('progressbar', { name: /^Loading/ }),
    ).not.toHaveLength(0);
  });

  it('loads on Retry after a failure', async () => {
    server.setError('get', route, 500, 'internal_error');
    await renderScreen('teacher', name, params);
    await screen.findByText("That didn't load");
    server.setResponse('get', route, response);

    await pressButton('Retry');

    expect(await screen.findByText(plan.title)).toBeOnTheScreen();
  });

  it('keeps its content offline', async () => {
    server.setResponse('get', route, response);
    await renderScreen('teacher', name, params);
    await screen.findByText(plan.title);

    await setOnline(false);

    await screen.findByText(/^You're offline/);
    expect(screen.getByText(plan.title)).toBeOnTheScreen();
  });
});
