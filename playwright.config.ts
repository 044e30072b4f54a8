import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { chromiumLaunchOptions } from './e2e/support/chromium';
import { PREVIEW_PORT, SERVER_PORT, SERVER_URL } from './e2e/support/ports';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-ar',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, locale: 'ar-EG' },
    },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  webServer: [
    {
      command: `npm run export:web -w dev && expo serve dev/dist --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      timeout: 600_000,
    },
    {
      command: `poetry -C server run flask --app dev.app run --port ${SERVER_PORT}`,
      url: `${SERVER_URL}/health`,
      env: {
        // Playwright empties test-results before each run.
        DATA_DIRECTORY: path.resolve('test-results/server-data'),
        // A blank setting is unset, so the tests never reach a developer's own services.
        DATABASE_URL: '',
        REDIS_URL: '',
        COACH_MODEL_URL: '',
      },
      stderr: 'ignore',
      timeout: 120_000,
    },
  ],
});
