import {
  advanceDays,
  getButton,
  openApp,
  openTab,
  updateDevSettings,
  waitForSheetToClose,
} from './support/app';
import { expectDayColor, getCalendarDay } from './support/progress';
import { finishPage, revisePage } from './support/reader';
import { chooseMenuAction } from './support/routines';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { expectListedPages, getPageRow, openExtraPage } from './support/today';
import { themes } from '../src/theme/themes';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('acceptance 11: five pages colour today as 5–9, and a tap lists them', async ({ page }) => {
  for (const pageNumber of [582, 583, 584, 585]) await revisePage(page, pageNumber);
  await openExtraPage(page, 586);
  await finishPage(page);

  await openTab(page, 'Progress');
  await getCalendarDay(page, '8 January').click();

  await expectDayColor(getCalendarDay(page, '8 January'), themes.teal.activityMedium);
  await expectListedPages(page, [582, 583, 584, 585, 586]);
});

test('an unfinished day counts its planned and extra pages apart', async ({ page }) => {
  await revisePage(page, 582);
  await openExtraPage(page, 600);
  await finishPage(page);

  await openTab(page, 'Progress');

  await expect(page.getByText('Partly done')).toBeVisible();
  await expect(page.getByText('1 of 4 pages · 1 extra')).toBeVisible();
});

test('a missed day is named, and has no fill', async ({ page }) => {
  await advanceDays(page, 1);
  await openTab(page, 'Progress');

  await getCalendarDay(page, '8 January').click();

  await expect(page.getByText('Missed', { exact: true })).toBeVisible();
  await expectDayColor(getCalendarDay(page, '8 January'), themes.teal.sheetBackground);
});

test('on a small phone, a tap on a day brings its summary into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 548 });
  // May 2027 has six rows.
  await advanceDays(page, 130);
  await openTab(page, 'Progress');
  await expect(page.getByRole('heading', { name: '18 May' })).not.toBeInViewport({ ratio: 1 });

  await getCalendarDay(page, '17 May').click();

  await expect(page.getByRole('heading', { name: '17 May' })).toBeInViewport({ ratio: 1 });
});

test('a paused date shows as paused', async ({ page }) => {
  await chooseMenuAction(page, 'Pause the plan');
  await advanceDays(page, 2);
  await openTab(page, 'Progress');

  await getButton(page, 'Saturday, 9 January, Paused, 0 pages').click();

  await expect(page.getByText(/^Nothing is planned during a pause/)).toBeVisible();
});

test('the previous month lists its own entries', async ({ page }) => {
  await revisePage(page, 582);
  await advanceDays(page, 28);
  await openTab(page, 'Progress');

  await getButton(page, 'Previous month').click();
  await getCalendarDay(page, '8 January').click();

  await expectDayColor(getCalendarDay(page, '8 January'), themes.teal.activityLow);
  await expectListedPages(page, [582]);
});

test('the month sheet jumps to another year', async ({ page }) => {
  await advanceDays(page, 365);
  await openTab(page, 'Progress');

  await getButton(page, 'January 2028').click();
  await getButton(page, 'Previous year').click();
  await getButton(page, 'March 2027').click();

  await expect(getButton(page, 'Monday, 8 March, 0 pages')).toBeVisible();
});

test('an open calendar follows today into a new month', async ({ page }) => {
  await openTab(page, 'Progress');

  await advanceDays(page, 24);

  await expect(page.getByRole('heading', { name: 'Monday, 1 February' })).toBeVisible();
});

test('the selected day survives a visit to Insights', async ({ page }) => {
  await advanceDays(page, 2);
  await openTab(page, 'Progress');
  await getCalendarDay(page, '9 January').click();

  await openTab(page, 'Insights');
  await openTab(page, 'Calendar');

  await expect(page.getByRole('heading', { name: 'Saturday, 9 January' })).toBeVisible();
});

test('a failed read can be retried', async ({ page }) => {
  await updateDevSettings(page, { isReadFailing: true });
  await openTab(page, 'Progress');
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await updateDevSettings(page, { isReadFailing: false });
  await getButton(page, 'Try again').click();

  await expect(getCalendarDay(page, '8 January')).toBeVisible();
});

test.describe('an entry', () => {
  test.beforeEach(async ({ page }) => {
    await revisePage(page, 582);
    await openTab(page, 'Progress');
    await getPageRow(page, 582).click();
  });

  test('is re-rated, which changes the page’s strength', async ({ page }) => {
    await page.getByRole('radio', { name: 'Weak' }).click();
    await waitForSheetToClose(page);

    await expect(getPageRow(page, 582)).toContainText('Weak');
    await openTab(page, 'Memorized');
    await expect(getButton(page, 'Page 582, Weak')).toBeVisible();
  });

  test('is deleted after a confirmation, which makes the page due again', async ({ page }) => {
    await getButton(page, 'Delete revision').click();
    await getButton(page, 'Delete').click();
    await waitForSheetToClose(page);

    await expectListedPages(page, []);
    await openTab(page, 'Today');
    await expect(getPageRow(page, 582)).toContainText('Due');
  });

  test('keeps its rating if the change cannot be saved', async ({ page }) => {
    await updateDevSettings(page, { isDiskFull: true });

    await page.getByRole('radio', { name: 'Weak' }).click();

    await expect(page.getByRole('alert')).toContainText('could not be saved');
    await expect(getPageRow(page, 582)).toContainText('Strong');
  });
});
