import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/screens.js';
import { launchOptions } from './scripts/support/chromium.js';
import { ENGINE } from './scripts/support/engines.js';

const IN_EVERY_ENGINE = /acceptance \d+:|everyEngine/;

const BROWSERS = {
  chromium: { launchOptions: launchOptions() },
  // The installed Firefox, over WebDriver BiDi, with a test picture for a camera.
  firefox: {
    browserName: 'firefox',
    channel: 'moz-firefox',
    launchOptions: {
      executablePath: `${import.meta.dirname}/e2e/support/firefoxLauncher.js`,
      firefoxUserPrefs: { 'media.navigator.streams.fake': true, 'media.navigator.permission.disabled': true },
    },
  },
  // Started by e2e/support/webkit/.
  webkit: {},
};

export default defineConfig({
  testDir: 'e2e',
  grep: ENGINE === 'chromium' ? undefined : IN_EVERY_ENGINE,
  outputDir: `test-results/${ENGINE}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  // On a slow machine the app's own refresh can overtake a test of a stale screen. A retried test is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...BROWSERS[ENGINE],
    viewport: PHONE,
    actionTimeout: 30_000,
    locale: 'en-GB',
    // Not the zone of any test company, so that use of the device's zone shows.
    timezoneId: 'America/New_York',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
