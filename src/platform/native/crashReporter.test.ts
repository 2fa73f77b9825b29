import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

it('does not initialise Sentry without a DSN', () => {
  createCrashReporter('');

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('initialises Sentry without breadcrumbs or personal data', () => {
  createCrashReporter('https://key@sentry.example/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
});
