import { defineConfig } from '@playwright/test';

import { loadEnvironment } from './dev/stack';
import { getE2eAddresses } from './e2e/support/addresses';
import { findChromium } from './e2e/support/chromium';

loadEnvironment();
const { previewUrl } = getE2eAddresses();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    {
      name: 'tablet',
      testDir: 'e2e/acceptance',
      use: { viewport: { width: 1180, height: 820 } },
    },
  ],
  webServer: {
    command: 'npx tsx e2e/support/startStack.ts',
    url: previewUrl,
    timeout: 300_000,
    // `concurrently` writes its commands' errors to stdout.
    stdout: 'pipe',
    gracefulShutdown: { signal: 'SIGINT', timeout: 5_000 },
  },
});
