import type { Page } from '@playwright/test';

import { getE2eAddresses } from './addresses';

async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await page.waitForFunction(
    expected => navigator.onLine === expected,
    !isOffline,
  );
  // NetInfo listens for this event, which Chromium's emulation does not dispatch reliably.
  await page.evaluate(
    "navigator.connection.dispatchEvent(new Event('change'))",
  );
}

/**
 * Turns the device's network off. The app's own files stay available, as they are on a phone, so
 * `page.reload()` restarts the app offline.
 */
export async function goOffline(page: Page) {
  await page
    .context()
    .route(`${getE2eAddresses().previewUrl}/**`, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
  await setOffline(page, true);
}

export async function goOnline(page: Page) {
  await setOffline(page, false);
}
