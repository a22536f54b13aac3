import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/screens.js';
import { launchOptions } from './scripts/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: PHONE,
    actionTimeout: 30_000,
    locale: 'en-GB',
    // Not the zone of any test company, so that use of the device's zone shows.
    timezoneId: 'America/New_York',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
