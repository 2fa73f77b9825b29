import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildAssessment } from '../../../test/builders/assessments';
import { buildAssignment } from '../../../test/builders/assignments';
import { buildClassOverview } from '../../../test/builders/classes';
import { buildPage } from '../../../test/builders/pages';
import { buildActivity, buildPlan } from '../../../test/builders/plans';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '../../../test/render';
import { server } from '../../../test/server';

async function pickDate(fieldName: RegExp, date: string) {
  await pressButton(fieldName);
  await fireEventAsync.changeText(screen.getByLabelText('Date picker'), date);
}

async function fillForm(startDate: string, dueDate: string) {
  await openSheet();
  await pressControl('checkbox', /Maths 8A/);
  await pickDate(/^Start date/, startDate);
  await pickDate(/^Homework due/, dueDate);
}

async function submitAndGetBody() {
  await pressButton('Assign');
  await screen.findByText('Assigned to 1 class');
  return server.listRequests('post', '/assignments')[0].body;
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
  await fillForm('2099-03-01', '2099-03-04');

  expect(await submitAndGetBody()).toMatchObject({
    startDate: '2099-03-01',
    dueAt: '2099-03-04T18:29:00.000Z',
  });
});

it('rejects a due date before the start date', async () => {
  await fillForm('2099-03-03', '2099-03-01');

  await pressButton('Assign');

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

  it("starts a class's window from the assignment's dates", async () => {
    setAssessment(false);
    await fillForm('2099-03-01', '2099-03-04');

    await pressControl('switch', /Open at set times/);

    expect((await submitAndGetBody()).assessmentWindows).toEqual({
      'assessment-1': {
        opensAt: '2099-02-28T18:30:00.000Z',
        closesAt: '2099-03-04T18:29:00.000Z',
      },
    });
  });

  it("sends the class's own window", async () => {
    setAssessment(false);
    await openSheet();
    await pressControl('checkbox', /Maths 8A/);
    await pressControl('switch', /Open at set times/);

    await pickDate(/^Closes on/, '2099-03-03');

    expect(await submitAndGetBody()).toMatchObject({
      assessmentWindows: {
        'assessment-1': { closesAt: '2099-03-03T18:29:00.000Z' },
      },
    });
  });
});

it('postpones the due date when the start date passes it', async () => {
  await openSheet();
  await pressControl('checkbox', /Maths 8A/);

  await pickDate(/^Start date/, '2099-03-01');

  expect(await submitAndGetBody()).toMatchObject({
    dueAt: '2099-03-03T18:29:00.000Z',
  });
});

it('changes the dates of a class that already has the plan', async () => {
  const assignment = buildAssignment();
  server.setResponse('get', '/plans/{plan_id}/assignments', {
    items: [assignment],
  });
  server.setResponse('put', '/assignments/{assignment_id}/dates', assignment);
  await openSheet();
  await pressButton(/Maths 8A/);

  await pressDialogButton('Change dates', 'Save');

  expect(await screen.findByText('Dates changed')).toBeOnTheScreen();
});
