import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/browser';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1180, height: 820 },
    hasTouch: true,
    // Far from every store, so that a time shown in the tablet's own zone is caught.
    timezoneId: 'Asia/Tokyo',
    // Only `installed.spec.ts` waits for the service worker to copy the app.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
});
