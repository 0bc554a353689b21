import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,

    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
  },
});
