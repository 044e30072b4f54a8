import { getButton, openApp } from '../support/app';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('Today on the first day', async ({ page }) => {
  await captureScreen(page, 'today-first-day');
});

test('Extra page', async ({ page }) => {
  await getButton(page, 'Extra page').click();
  await captureScreen(page, 'extra-page');
  await page.getByRole('textbox').fill('12');
  await captureScreen(page, 'extra-page-no-results');
});
