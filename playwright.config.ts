import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { installedChromium } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/demo-template.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: installedChromium() },
    viewport: { width: 390, height: 844 },
    // Far from India, so that no screen passes by showing the device's own time.
    timezoneId: 'America/Los_Angeles',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
