import { defineConfig } from '@playwright/test';

import { PLATFORMS } from '../../scripts/phone-bundles';

// Playwright is only the test runner here. No browser starts.
export default defineConfig({
  testMatch: '*.journey.ts',
  outputDir: '../../.cache/phone-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: process.env.CI ? '75%' : 1,
  timeout: 240_000,
  reporter: 'list',
  projects: PLATFORMS.map((name) => ({ name })),
});
