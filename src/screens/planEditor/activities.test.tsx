import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildActivity,
  buildMedia,
  buildPlan,
} from '../../../test/builders/plans';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '../../../test/render';
import { server } from '../../../test/server';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../test/window';

const plan = buildPlan({
  status: 'published',
  activities: [
    buildActivity({ title: 'Halves' }),
    buildActivity({
      id: 'activity-2',
      title: 'Worksheet',
      media: buildMedia({ kind: 'pdf', fileName: 'worksheet.pdf' }),
    }),
  ],
});

async function leaveAndGetSavedActivities() {
  await pressButton('Back');
  await screen.findByText('Hello, Meera');
  return server.listRequests('put', '/plans/{plan_id}').at(-1).body.activities;
}

beforeEach(async () => {
  server.setResponse('get', '/plans/{plan_id}', plan);
  server.setResponse('put', '/plans/{plan_id}', plan);
  await renderScreen('teacher', 'PlanEditor', { planId: plan.id });
});

it('reorders an activity from its menu', async () => {
  await pressButton('More actions for Halves');

  await pressButton('Move down');

  expect(await leaveAndGetSavedActivities()).toMatchObject([
    { title: 'Worksheet' },
    { title: 'Halves' },
  ]);
});

it('drops a new activity that is left empty', async () => {
  await pressButton('Image');
  await pressControl('radio', 'Class');

  await pressButton('Done');

  expect(screen.getByText('2 at home · 0 in class')).toBeOnTheScreen();
});

it('marks an activity that students cannot see yet', async () => {
  await pressButton('Image');
  await fillField('Activity title', 'Pizza slices');

  await pressButton('Done');

  expect(screen.getByText(/Not published/)).toBeOnTheScreen();
});

it('saves a link that was typed without a scheme as https', async () => {
  await pressButton('Link');

  await fillField('Web address', 'example.org/fractions');
  await pressButton('Done');

  expect(await leaveAndGetSavedActivities()).toContainEqual(
    expect.objectContaining({ linkUrl: 'https://example.org/fractions' }),
  );
});

it('detaches the PDF when a pre-read is switched to text', async () => {
  await pressButton(/^Worksheet/);

  await pressControl('radio', 'Text');
  await pressButton('Done');

  expect(await leaveAndGetSavedActivities()).not.toHaveProperty('1.mediaId');
});

it('restores the PDF when the pre-read is switched back', async () => {
  await pressButton(/^Worksheet/);
  await pressControl('radio', 'Text');

  await pressControl('radio', 'PDF');

  expect(screen.getByText('worksheet.pdf')).toBeOnTheScreen();
});

it("previews an activity's content", async () => {
  await pressButton('Preview');
  await screen.findByText('This is how students see the plan.');

  await pressButton(/^Halves/);

  expect(
    await screen.findByText('Two quarters make a half.'),
  ).toBeOnTheScreen();
});

it('keeps a nested sheet and its text on rotation', async () => {
  await pressButton(/^Halves/);
  await pressDialogButton('Pre-read', 'Add link');
  await fillField('Web address', 'example.org');

  await act(async () => setWindowSize(TABLET_WINDOW));

  expect(screen.getByDisplayValue('example.org')).toBeOnTheScreen();
});

it.each([
  [180, false],
  [PHONE_WINDOW.height, true],
])('sets scrollEnabled of a %d dp pre-read to %s', async (height, expected) => {
  await pressButton(/^Halves/);
  const input = screen.getByPlaceholderText(
    'Write or paste what students should read',
  );

  fireEvent(input, 'layout', { nativeEvent: { layout: { height } } });

  expect(input).toHaveProp('scrollEnabled', expected);
});

it('warns that removing an unpublished activity deletes it', async () => {
  await pressButton('Image');
  await fillField('Activity title', 'Pizza slices');
  await pressButton('Done');
  await pressButton('More actions for Pizza slices');

  await pressButton('Remove');

  expect(await screen.findByText(/content will be deleted/)).toBeOnTheScreen();
});
