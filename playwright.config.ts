import { defineConfig } from '@playwright/test';
import { chromiumPath } from './tests/support/chromium';

export default defineConfig({
  testDir: 'tests/acceptance',
  testMatch: '**/*.spec.ts',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // Generous, so that a busy machine makes a test slow and never makes it fail.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  use: {
    browserName: 'chromium',
    launchOptions: { executablePath: chromiumPath() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
