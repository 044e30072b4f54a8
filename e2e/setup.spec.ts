import {
  getButton,
  getCheckbox,
  openApp,
  openTab,
  updateDevSettings,
  waitForSheetToClose,
} from './support/app';
import { markJuz30, markSurah, saveSetup } from './support/setup';
import { expect, test } from './support/test';
import { expectListedPages, getPageRow } from './support/today';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Continue as guest').click();
});

test('acceptance 1: juz 30 with a 7-day cycle gives 4 pages', async ({ page }) => {
  await markJuz30(page);
  await expect(getButton(page, 'Every 7 days')).toBeVisible();
  await saveSetup(page);

  await expectListedPages(page, [582, 583, 584, 585]);
});

test('Save is disabled while no page is marked', async ({ page }) => {
  await expect(page.getByText('Mark at least one page')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('one marked page makes its juz partly checked', async ({ page }) => {
  await getCheckbox(page, 'Page 3').click();

  await expect(getCheckbox(page, 'Juz 1')).toHaveAttribute('aria-checked', 'mixed');
});

test('a marked surah is saved without the other surahs of its page', async ({ page }) => {
  await markSurah(page, 'Al-Ikhlas');
  await saveSetup(page);

  await expect(getPageRow(page, 604)).toHaveAccessibleName('Page 604, Al-Ikhlas, Due');
});

test('the surah list is searchable in Arabic', async ({ page }) => {
  await openTab(page, 'Surah');
  await page.getByRole('textbox', { name: 'Search surahs' }).fill('بقره');

  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Al-Baqarah');
});

test('a shorter cycle gives more pages a day', async ({ page }) => {
  await markJuz30(page);
  await getButton(page, 'Every 7 days').click();
  await getButton(page, 'One day shorter').click();
  await getButton(page, 'One day shorter').click();
  await getButton(page, 'Done').click();
  await saveSetup(page);

  await expectListedPages(page, [582, 583, 584, 585, 586]);
});

test('a tap outside a sheet closes it without a change', async ({ page }) => {
  await getButton(page, 'Every 7 days').click();
  await getButton(page, 'One day shorter').click();
  await page.mouse.click(195, 40);
  await waitForSheetToClose(page);

  await expect(getButton(page, 'Every 7 days')).toBeVisible();
});

test('the suggested cycle for all 604 pages gives 21 pages a day', async ({ page }) => {
  await getCheckbox(page, 'Whole Qur’an').click();
  await getButton(page, 'Use 30 days').click();
  await saveSetup(page);

  await expect(page.getByText('21 pages to go')).toBeVisible();
});

test('a failed save reports the failure and keeps the selection', async ({ page }) => {
  await markJuz30(page);
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(getCheckbox(page, 'Juz 30')).toBeChecked();
});
