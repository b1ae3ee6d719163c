import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@prumo/dev/server/chromium';

export default defineConfig({
  globalSetup: ['../support/template-database.ts', '../support/web-release.ts'],
  outputDir: '../../test-results/journeys',
  workers: 2,
  // On a shared machine a browser can stall. A test that passes only then is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    timezoneId: 'America/Sao_Paulo',
    viewport: { width: 1366, height: 768 },
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
