import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildGradebook,
  buildReview,
} from '../../../../test/builders/assessments';
import { createDeferred } from '../../../../test/deferred';
import { openGradebook, REVIEW_ROUTE } from '../../../../test/gradebook';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../../test/render';
import { server } from '../../../../test/server';
import { setWindowSize, TABLET_WINDOW } from '../../../../test/window';

const UNSAVED_CELL = { name: /^Anaya Rao.*Not saved$/ };

/** Leaves the next save unanswered, and returns the function that answers it. */
function deferSaveResponse() {
  const response = createDeferred();
  server.setResponse('put', REVIEW_ROUTE, () => response.promise);
  return () => act(async () => response.resolve(buildReview()));
}

beforeEach(() => setWindowSize(TABLET_WINDOW));

it('restores unsaved points and feedback after a restart', async () => {
  await openGradebook();
  await pressControl('radio', '1');
  await fillField('Feedback', 'Good start.');
  await screen.unmountAsync();

  await openGradebook();

  expect(await screen.findByDisplayValue('Good start.')).toBeVisible();
  expect(screen.getByRole('radio', { name: '1' })).toBeChecked();
});

it("does not show one student's unsaved feedback for another", async () => {
  await openGradebook();
  await fillField('Feedback', 'Good start.');

  await pressButton(/^Dev Kapoor/);

  expect(await screen.findByLabelText('Feedback')).toHaveDisplayValue('');
});

it('marks the cell of an unsaved submission', async () => {
  await openGradebook();

  await fillField('Feedback', 'Good start.');

  expect(screen.getByRole('button', UNSAVED_CELL)).toBeVisible();
});

it('returns to the saved feedback on Discard', async () => {
  await openGradebook(undefined, buildReview({ feedback: 'Well reasoned.' }));
  await fillField('Feedback', 'Good start.');
  await pressButton('Discard');

  await pressDialogButton('Discard your changes?', 'Discard');

  expect(screen.getByDisplayValue('Well reasoned.')).toBeVisible();
});

it('keeps the feedback when the server refuses the save', async () => {
  await openGradebook();
  server.setError('put', REVIEW_ROUTE, 409, 'submission_changed');
  await fillField('Feedback', 'Good start.');

  await pressButton('Save and next');

  await screen.findByText(/^This submission changed/);
  expect(screen.getByDisplayValue('Good start.')).toBeVisible();
});

it('shows the saved feedback while its release is in flight', async () => {
  await openGradebook();
  server.setResponse(
    'put',
    REVIEW_ROUTE,
    buildReview({ feedback: 'Good start.' }),
  );
  server.setResponse(
    'post',
    '/submissions/{submission_id}/release',
    () => new Promise(() => undefined),
  );
  await pressControl('radio', '1');
  await fillField('Feedback', 'Good start.');

  await pressButton('Release');

  await waitFor(() => expect(screen.queryByText('Discard')).toBeNull());
  expect(screen.getByDisplayValue('Good start.')).toBeVisible();
});

it('keeps feedback that is typed while a save is in flight', async () => {
  await openGradebook(buildGradebook([{}]));
  const sendResponse = deferSaveResponse();
  await pressButton('Save');
  await fillField('Feedback', 'Good start.');

  await sendResponse();

  await screen.findByText('Saved for Anaya Rao');
  expect(screen.getByDisplayValue('Good start.')).toBeVisible();
});

it('removes the draft when its save ends after another cell was opened', async () => {
  await openGradebook();
  const sendResponse = deferSaveResponse();
  await fillField('Feedback', 'Good start.');
  await pressButton('Save and next');
  await pressButton(/^Dev Kapoor/);

  await sendResponse();

  await waitFor(() =>
    expect(screen.queryByRole('button', UNSAVED_CELL)).toBeNull(),
  );
});
