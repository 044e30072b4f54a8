import { test as baseTest, expect } from '@playwright/test';

import { activateLanguage } from '../../src/i18n/i18n';

export { expect };

/** Playwright's `test`, which here also fails on an uncaught exception or a console error. */
export const test = baseTest.extend({
  page: async ({ page, locale }, runTest) => {
    // `localize` translates into the language of the test process.
    await activateLanguage(locale?.startsWith('ar') ? 'ar' : 'en');
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs each failed request, including those that a test causes on purpose.
      const isRequestLog = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRequestLog) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
