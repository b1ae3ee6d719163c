import { defineConfig } from '@playwright/test';
import journeys from '../e2e/playwright.config';

export default defineConfig({
  ...journeys,
  globalSetup: ['../support/template-database.ts', '../support/web-release.ts'],
  outputDir: '../../test-results/forms',
  fullyParallel: true,
  timeout: 600_000,
});
