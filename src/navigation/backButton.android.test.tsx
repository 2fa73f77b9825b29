import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildAttempt } from '../../test/builders/assessments';
import { pressButton, renderScreen } from '../../test/render';
import { server } from '../../test/server';

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openAttempt() {
  const attempt = buildAttempt();
  server.setResponse('get', '/submissions/{submission_id}', attempt);
  await renderScreen('student', 'Attempt', { submissionId: attempt.id });
  await screen.findByRole('timer');
}

it('returns to the previous screen', async () => {
  await renderScreen('student', 'Downloads');

  await pressBackButton();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('asks before leaving an attempt', async () => {
  await openAttempt();

  await pressBackButton();

  expect(screen.getByText('Leave this quiz?')).toBeOnTheScreen();
});

it('closes a sheet and stays on its screen', async () => {
  await openAttempt();
  await pressButton('All questions');

  await fireEventAsync(
    screen.getByRole('heading', { name: 'All questions' }),
    'requestClose',
  );

  expect(screen.queryByRole('heading', { name: 'All questions' })).toBeNull();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});
