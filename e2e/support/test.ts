import { test as baseTest, expect, type Page } from '@playwright/test';

import { openApp } from './app';
import { activateLanguage } from '../../src/i18n/i18n';

export { expect };

interface Fixtures {
  /** A second device: a fresh install with its own storage, open on Welcome. */
  secondPage: Page;
}

/** Playwright's `test`, which here also fails on an uncaught exception or a console error. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page, locale }, runTest) => {
    // `localize` translates into the language of the test process.
    await activateLanguage(locale?.startsWith('ar') ? 'ar' : 'en');
    const errors = collectErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },

  secondPage: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    const errors = collectErrors(page);
    await openApp(page);
    await runTest(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});

/** Returns an array that receives each later uncaught exception and console error. */
function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium itself logs each failed request, including those that a test causes on purpose.
    const isRequestLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestLog) errors.push(message.text());
  });
  return errors;
}
