import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';

/** Without `dsn` Sentry is not initialised, and its functions do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    // Breadcrumbs record URLs, console output and the labels of pressed answers.
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  }
  return {
    setUser(user) {
      Sentry.setUser(user);
    },
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
