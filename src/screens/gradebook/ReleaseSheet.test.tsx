import { act, screen } from '@testing-library/react-native';

import { buildGradebook } from '../../../test/builders/assessments';
import { openGradebook } from '../../../test/gradebook';
import {
  fillField,
  pressButton,
  pressDialogButton,
} from '../../../test/render';
import { server } from '../../../test/server';
import {
  LANDSCAPE_PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../test/window';

function openGradedGradebook(heldCount = 0) {
  return openGradebook(
    buildGradebook([{ state: 'graded' }], { releasableCount: 1, heldCount }),
  );
}

it('releases the graded results', async () => {
  server.setResponse('post', '/classes/{class_id}/gradebook/release', {
    releasedCount: 1,
    skippedCount: 0,
  });
  await openGradedGradebook();
  await pressButton('Release 1 result');

  await pressDialogButton('Release results', 'Release 1 result');

  expect(await screen.findByText('1 result released')).toBeOnTheScreen();
});

it('says that an unopened late submission is skipped', async () => {
  await openGradedGradebook(1);

  await pressButton('Release 1 result');

  expect(
    screen.getByText('1 late submission is skipped until you open it.'),
  ).toBeOnTheScreen();
});

it('warns of a result whose feedback is not saved', async () => {
  setWindowSize(TABLET_WINDOW);
  await openGradedGradebook();
  await pressButton(/^Anaya Rao/);
  await fillField('Feedback', 'Good start.');

  await pressButton('Release 1 result');

  expect(screen.getByText(/^1 result has changes/)).toBeOnTheScreen();
});

it('stays open when a phone rotates', async () => {
  await openGradedGradebook();
  await pressButton('Release 1 result');

  await act(async () => setWindowSize(LANDSCAPE_PHONE_WINDOW));

  expect(
    screen.getByRole('heading', { name: 'Release results' }),
  ).toBeOnTheScreen();
});
