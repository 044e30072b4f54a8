import { advanceDays, getButton, openApp, openTab, updateDevSettings } from './support/app';
import { finishPage, getWord, openReader, revisePage } from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { expectListedPages, getPageRow } from './support/today';
import { getBundledPage } from '../src/mushaf/bundledPages';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('acceptance 2: after a partial day, the 2 carried pages lead 6 pages', async ({ page }) => {
  await revisePage(page, 582);
  await revisePage(page, 583);
  await advanceDays(page, 1);

  await expectListedPages(page, [584, 585, 586, 587, 588, 589]);
  await expect(getButton(page, /^Page \d+,.*Carried over/)).toHaveText([/^584/, /^585/]);
});

test('acceptance 3: after 2 missed days, a quota of 4 gives 8 pages', async ({ page }) => {
  await advanceDays(page, 2);

  await expect(page.getByText('8 pages to go')).toBeVisible();
  await expectListedPages(page, [582, 583, 584, 585, 586, 587, 588, 589]);
});

test('acceptance 4: offline, a page shows its text and its entry is saved', async ({ page }) => {
  const [firstWord] = getBundledPage(582).verses[0]!.text.split(' ');
  await updateDevSettings(page, { isOffline: true });
  await page.context().setOffline(true);

  await openReader(page, 582);
  await expect(getWord(page, '78:1', 0)).toHaveText(firstWord!);
  await finishPage(page, 'Okay');

  await expect(getPageRow(page, 582)).toContainText('Okay');
});

test('acceptance 5: a skipped day resets a streak of 5, and keeps the longest', async ({
  page,
}) => {
  async function reviseNextPage() {
    await getButton(page, /^Revise page/).click();
    await finishPage(page);
  }
  for (let dayIndex = 0; dayIndex < 5; dayIndex++) {
    await reviseNextPage();
    await advanceDays(page, 1);
  }
  await expect(page.getByLabel('Streak: 5 days')).toBeVisible();

  await advanceDays(page, 1);
  await reviseNextPage();

  await expect(page.getByLabel('Streak: 1 day')).toBeVisible();
  await openTab(page, 'Progress');
  await openTab(page, 'Insights');
  await expect(page.getByText('Longest streak').locator('..')).toContainText('5 days');
});

test('entries and the plan survive a restart', async ({ page }) => {
  await revisePage(page, 582, 'Weak');
  await page.reload();

  await expectListedPages(page, [582, 583, 584, 585]);
  await expect(getPageRow(page, 582)).toContainText('Weak');
});
