import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './test/e2e/support/browserOptions.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.js',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  // Generous, because the Functions emulator starts a process for each concurrent call.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_OPTIONS,
    baseURL: process.env.BOWBALL_URL,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
  },
});
