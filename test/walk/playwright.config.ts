import { defineConfig } from '@playwright/test';
import journeys from '../e2e/playwright.config';
import { SITE } from '../support/company';

export default defineConfig({
  ...journeys,
  outputDir: '../../test-results/walk',
  fullyParallel: true,
  timeout: 900_000,
  use: {
    ...journeys.use,
    serviceWorkers: 'allow',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 10 },
  },
});
