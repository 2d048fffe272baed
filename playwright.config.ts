import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  // Each worker runs a server, a stand-in feed and a browser, which together occupy about two cores.
  workers: '50%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 25_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
});
