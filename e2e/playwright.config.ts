import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '@waypact/dev/testing/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: '../dev/testing/check-database.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 20_000 },
});
