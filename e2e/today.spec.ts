import { advanceDays, advanceSeconds, getButton, openApp } from './support/app';
import { expectReaderPage, finishPage, revisePage } from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { expectListedPages, getPageRow, openExtraPage } from './support/today';

test.beforeEach(async ({ page }) => {
  await openApp(page, { time: '2027-01-08T23:00:00Z' });
  await setUpJuz30(page);
});

test('the main button opens the first unrevised page', async ({ page }) => {
  await revisePage(page, 582);
  await getButton(page, /^Revise page/).click();

  await expectReaderPage(page, 583);
});

test('a finished day has nothing due', async ({ page }) => {
  for (const pageNumber of [582, 583, 584, 585]) await revisePage(page, pageNumber);

  await expect(page.getByText("Nothing due — you're ahead")).toBeVisible();
});

test('an extra page is left out of the next day', async ({ page }) => {
  await openExtraPage(page, 587);
  await finishPage(page);
  await advanceDays(page, 1);

  await expectListedPages(page, [582, 583, 584, 585, 586, 588, 589, 590]);
});

test('Today changes at midnight without a restart', async ({ page }) => {
  await advanceSeconds(page, 3600);

  await expect(page.getByRole('heading', { name: '9 January' })).toBeVisible();
  await expect(getPageRow(page, 582)).toContainText('Carried over');
});
