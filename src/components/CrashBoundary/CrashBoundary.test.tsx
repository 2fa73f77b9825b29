import { render, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../test/fakePlatform';
import { PlatformContext } from '../../platform/context';
import { CrashBoundary } from '.';

const error = new Error('render failed');

function FailingComponent() {
  throw error;
}

it('reports a render error and offers to reopen the app', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const platform = createFakePlatform();

  render(
    <PlatformContext value={platform}>
      <CrashBoundary>
        <FailingComponent />
      </CrashBoundary>
    </PlatformContext>,
  );

  expect(platform.crashReporter.reportError).toHaveBeenCalledWith(error);
  expect(
    screen.getByRole('button', { name: 'Reopen Sunslate' }),
  ).toBeOnTheScreen();
});
