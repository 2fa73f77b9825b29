import type { Page } from '@playwright/test';

import { getE2eAddresses } from './addresses';

const UUID_PATTERN = /[0-9a-f-]{36}/g;

/**
 * Turns the device's network off. The app's own files stay available, as they are on a phone, so
 * `page.reload()` restarts the app offline.
 */
export async function goOffline(page: Page) {
  const context = page.context();
  // Chromium treats a fulfilled page as public, and would block its requests to the local server.
  await context.grantPermissions(['local-network-access']);
  await context.route(`${getE2eAddresses().previewUrl}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

/** Returns a list that grows by a line such as "GET /plans/:id" for each API request of `page`. */
export function recordApiRequests(page: Page) {
  const requestLines: string[] = [];
  page.on('request', request => {
    const { origin, pathname } = new URL(request.url());
    // The reachability check runs on a timer of its own.
    if (
      origin === getE2eAddresses().serverUrl &&
      pathname !== '/health/reachability'
    ) {
      requestLines.push(
        `${request.method()} ${pathname.replace(UUID_PATTERN, ':id')}`,
      );
    }
  });
  return requestLines;
}
