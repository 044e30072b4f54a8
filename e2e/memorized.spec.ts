import {
  advanceDays,
  getButton,
  getCheckbox,
  openApp,
  openTab,
  updateDevSettings,
} from './support/app';
import { openPageEditor } from './support/progress';
import { expectReaderPage, revisePage } from './support/reader';
import { markSurah, setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { expectListedPages } from './support/today';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('a page shows its last revision and its history', async ({ page }) => {
  await revisePage(page, 582, 'Okay');
  await advanceDays(page, 2);
  await openTab(page, 'Memorized');

  await getButton(page, 'Page 582, Okay').click();

  await expect(page.getByText('Last revised 2 days ago')).toBeVisible();
  await expect(page.getByText('8 Jan 2027')).toBeVisible();
});

test('Revise now opens the reader', async ({ page }) => {
  await openTab(page, 'Memorized');
  await getButton(page, 'Page 600, New').click();

  await getButton(page, 'Revise now').click();

  await expectReaderPage(page, 600);
});

test('the editor opens at the first memorized juz', async ({ page }) => {
  await openPageEditor(page);

  await expect(getCheckbox(page, 'Juz 30')).toBeInViewport();
  await expect(getCheckbox(page, 'Page 604')).toBeInViewport();
});

test('the editor shows the new daily amount before Save', async ({ page }) => {
  await openPageEditor(page);

  await markSurah(page, 'Al-Kahf');

  await expect(page.getByText('5 pages a day, was 4')).toBeVisible();
});

test('an added page joins the plan tomorrow', async ({ page }) => {
  await openPageEditor(page);
  await getCheckbox(page, 'Page 581').click();

  await getButton(page, 'Save').click();

  await getButton(page, 'Page 581, New').click();
  await expect(page.getByText('Joins your plan tomorrow')).toBeVisible();
});

test('a removed page keeps its entries in the calendar', async ({ page }) => {
  await revisePage(page, 582);
  await openPageEditor(page);
  await getCheckbox(page, 'Page 582').click();

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Page 582, Not memorized')).toBeVisible();
  await openTab(page, 'Progress');
  await expectListedPages(page, [582]);
});

test('Save is disabled when every page is removed', async ({ page }) => {
  await openPageEditor(page);

  await getCheckbox(page, 'Juz 30').click();

  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(page.getByText('Mark at least one page')).toBeVisible();
});

test.describe('with an unsaved change', () => {
  test.beforeEach(async ({ page }) => {
    await openPageEditor(page);
    await getCheckbox(page, 'Page 590').click();
  });

  test('Keep editing keeps it', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();

    await expect(getCheckbox(page, 'Page 590')).not.toBeChecked();
  });

  test('Discard changes leaves the pages as they were', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard changes').click();

    await expect(getButton(page, 'Page 590, New')).toBeVisible();
  });

  test('Back does not ask once the change is reverted', async ({ page }) => {
    await getCheckbox(page, 'Page 590').click();
    await getButton(page, 'Back').click();

    await expect(getButton(page, 'Page 590, New')).toBeVisible();
  });

  test('a failed Save keeps it', async ({ page }) => {
    await updateDevSettings(page, { isDiskFull: true });
    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('could not be saved');
    await expect(getCheckbox(page, 'Page 590')).not.toBeChecked();
  });
});

test('on a slow phone, Edit pages opens straight after the tab does', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });

  await openPageEditor(page);

  await expect(getCheckbox(page, 'Juz 30')).toBeChecked();
});
