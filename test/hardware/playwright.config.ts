import { defineConfig } from '@playwright/test';
import journeys from '../e2e/playwright.config';

export default defineConfig({
  ...journeys,
  globalSetup: ['../support/template-database.ts', './dev-export.ts'],
  outputDir: '../../test-results/hardware',
});
