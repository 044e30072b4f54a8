import {
  advanceDays,
  getButton,
  getCheckbox,
  openApp,
  openTab,
  updateDevSettings,
} from './support/app';
import { closeSheet } from './support/reader';
import { chooseMenuAction, submitPageRange } from './support/routines';
import { setUpJuz30, setUpWholeQuran } from './support/setup';
import { expect, test } from './support/test';
import { expectListedPages, getPageRow } from './support/today';

test.beforeEach(({ page }) => openApp(page));

test('a whole day of any length is logged in four taps', async ({ page }) => {
  await setUpWholeQuran(page);

  await getButton(page, 'More actions').click();
  await getButton(page, /^Log pages,/).click();
  await getButton(page, 'Rate').click();
  await getButton(page, 'Strong').click();

  await expect(page.getByLabel('87 of 87 pages revised')).toBeVisible();
});

test.describe('with juz 30', () => {
  test.beforeEach(({ page }) => setUpJuz30(page));

  test('a range is logged with one exception', async ({ page }) => {
    await chooseMenuAction(page, 'Log pages');
    await getButton(page, 'Select a range').click();
    await submitPageRange(page, '٥٨٣', '584');
    await getButton(page, 'Rate').click();
    await page.getByRole('switch', { name: 'Rate some pages differently' }).click();
    await getCheckbox(page.locator('[aria-modal]'), 'Page 584').click();
    await getButton(page, 'Okay').click();

    await expect(getButton(page, /^Page \d+,/)).toHaveText([/Due/, /Okay/, /Weak/, /Due/]);
  });

  test('Undo removes every entry of a juz that a double tap logged', async ({ page }) => {
    await chooseMenuAction(page, 'Log pages');
    await getCheckbox(page, 'Juz 30').click();
    await getButton(page, 'Rate').click();
    await getButton(page, 'Strong').dblclick();
    await expect(page.getByText('23 pages logged')).toBeVisible();

    await getButton(page, 'Undo').click();

    await expect(page.getByLabel('0 of 4 pages revised')).toBeVisible();
  });

  test("logging yesterday's pages removes them from today", async ({ page }) => {
    await advanceDays(page, 1);
    await expect(getPageRow(page, 582)).toContainText('Carried over');

    await chooseMenuAction(page, 'Log pages');
    await openTab(page, 'Yesterday');
    await getButton(page, 'Rate').click();
    await getButton(page, 'Strong').click();

    await expectListedPages(page, [586, 587, 588, 589]);
  });

  test('Enter in the first field of a range moves to the second', async ({ page }) => {
    await chooseMenuAction(page, 'Log pages');
    await getButton(page, 'Select a range').click();

    await page.getByRole('textbox', { name: 'From page' }).press('Enter');

    await expect(page.getByRole('textbox', { name: 'To page' })).toBeFocused();
  });

  test('Back asks before it discards an edited selection', async ({ page }) => {
    await chooseMenuAction(page, 'Log pages');
    await getCheckbox(page, 'Page 590').click();

    await getButton(page, 'Back').click();
    await getButton(page, 'Discard selection').click();

    await expectListedPages(page, [582, 583, 584, 585]);
  });

  test.describe('after a failed save', () => {
    test.beforeEach(async ({ page }) => {
      await chooseMenuAction(page, 'Log pages');
      await getButton(page, 'Rate').click();
      await updateDevSettings(page, { isDiskFull: true });
      await getButton(page, 'Strong').click();
      await expect(page.getByRole('alert')).toContainText('could not be saved');
      await updateDevSettings(page, { isDiskFull: false });
    });

    test('a second attempt logs the pages', async ({ page }) => {
      await getButton(page, 'Strong').click();

      await expect(page.getByLabel('4 of 4 pages revised')).toBeVisible();
    });

    test('the sheet opens again without the error', async ({ page }) => {
      await closeSheet(page);

      await getButton(page, 'Rate').click();

      await expect(getButton(page, 'Strong')).toBeVisible();
      await expect(page.getByRole('alert')).toBeHidden();
    });
  });
});
