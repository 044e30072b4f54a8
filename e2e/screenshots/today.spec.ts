import {
  advanceDays,
  advanceSeconds,
  getButton,
  getCheckbox,
  openApp,
  openTab,
} from '../support/app';
import { localize } from '../support/localize';
import { openPageEditor } from '../support/progress';
import { finishPage, openReader, revisePage } from '../support/reader';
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

test('Today on the longest date', async ({ page }) => {
  await page.evaluate(() => devControls.setClock(new Date('2027-09-22T12:00Z')));
  await page.getByText(localize('8 pages to go')).waitFor();
  await captureScreen(page, 'today-longest-date');
});

test('Today without planned pages', async ({ page }) => {
  await openPageEditor(page);
  await getCheckbox(page, 'Juz 30').click();
  await getCheckbox(page, 'Page 581').click();
  await getButton(page, 'Save').click();
  await openTab(page, 'Today');
  await page.getByText(localize('Your pages are saved.')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'today-no-pages');
});

test('Extra page', async ({ page }) => {
  await getButton(page, 'Extra page').click();
  await captureScreen(page, 'extra-page');
  await page.getByRole('textbox').fill('12');
  await captureScreen(page, 'extra-page-no-results');
});

test('Today over several days', async ({ page }) => {
  for (const [pageNumber, rating] of [
    [582, 'Strong'],
    [583, 'Weak'],
    [584, 'Okay'],
    [585, 'Strong'],
  ] as const) {
    await openReader(page, pageNumber);
    await advanceSeconds(page, 100);
    await finishPage(page, rating);
  }
  await captureScreen(page, 'today-done');
  await advanceDays(page, 2);
  await revisePage(page, 586);
  await revisePage(page, 587);
  await advanceDays(page, 1);
  await revisePage(page, 588, 'Okay');
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'today-in-progress');
});
