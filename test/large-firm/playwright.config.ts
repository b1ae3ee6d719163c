import { defineConfig } from '@playwright/test';
import journeys from '../e2e/playwright.config';

export default defineConfig({ ...journeys, outputDir: '../../test-results/large-firm' });
