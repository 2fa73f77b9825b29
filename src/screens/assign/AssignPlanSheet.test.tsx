import { fireEvent, screen } from '@testing-library/react-native';

import { buildAssessment } from '../../../test/builders/assessments';
import { buildAssignment } from '../../../test/builders/assignments';
import { buildClassOverview } from '../../../test/builders/classes';
import { buildPage } from '../../../test/builders/pages';
import { buildActivity, buildPlan } from '../../../test/builders/plans';
import { pressButton, pressControl, renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

async function submitDates(startDate: string, dueDate: string) {
  await openSheet();
  await pressControl('checkbox', /Maths 8A/);
  await pressButton(/^Start date/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), startDate);
  await pressButton(/^Homework due/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), dueDate);
  await pressButton('Assign');
}

beforeEach(() => {
  server.setResponse(
    'get',
    '/plans/{plan_id}',
    buildPlan({ status: 'published', activities: [buildActivity()] }),
  );
  server.setResponse('get', '/classes', { items: [buildClassOverview()] });
  server.setResponse('post', '/assignments', { items: [] });
});

async function openSheet() {
  await renderScreen('teacher', 'PlanEditor', { planId: 'plan-1' });
  await pressButton('Assign to a class');
}

it("sends the due time in the school's time zone", async () => {
  await submitDates('2099-03-01', '2099-03-03');

  await screen.findByText('Assigned to 1 class');
  expect(server.listRequests('post', '/assignments')[0].body).toMatchObject({
    startDate: '2099-03-01',
    dueAt: '2099-03-03T18:29:00.000Z',
  });
});

it('rejects a due date before the start date', async () => {
  await submitDates('2099-03-03', '2099-03-01');

  expect(
    await screen.findByText("The due date can't be before the start date."),
  ).toBeOnTheScreen();
});

it('requires a class', async () => {
  await openSheet();

  await pressButton('Assign');

  expect(
    await screen.findByText('Choose at least one class.'),
  ).toBeOnTheScreen();
});

it('marks a class that already has the plan', async () => {
  server.setResponse('get', '/plans/{plan_id}/assignments', {
    items: [buildAssignment()],
  });

  await openSheet();

  expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /Maths 8A/ })).toBeNull();
});

it('selects the class from which the plan was chosen', async () => {
  server.setResponse(
    'get',
    '/classes/{class_id}/assignable-plans',
    buildPage([buildPlan()]),
  );
  await renderScreen('teacher', 'ChoosePlan', { classId: 'class-1' });

  await pressButton(/Fractions/);

  expect(
    await screen.findByRole('checkbox', { name: /Maths 8A/ }),
  ).toBeChecked();
});

describe('a plan with an assessment', () => {
  function setAssessment(hasRevealedAnswers: boolean) {
    server.setResponse('get', '/plans/{plan_id}/assessments', {
      items: [{ ...buildAssessment(), hasRevealedAnswers }],
    });
  }

  it('warns that its answers were revealed', async () => {
    setAssessment(true);

    await openSheet();

    expect(
      await screen.findByText(/already been shown to students/),
    ).toBeOnTheScreen();
  });

  it("sends the class's own window", async () => {
    setAssessment(false);
    await openSheet();
    await pressControl('checkbox', /Maths 8A/);
    await pressControl('switch', /Open at set times/);
    await pressButton(/^Closes on/);
    fireEvent.changeText(screen.getByLabelText('Date picker'), '2099-03-03');

    await pressButton('Assign');

    await screen.findByText('Assigned to 1 class');
    expect(server.listRequests('post', '/assignments')[0].body).toMatchObject({
      assessmentWindows: {
        'assessment-1': { closesAt: '2099-03-03T18:29:00.000Z' },
      },
    });
  });
});
