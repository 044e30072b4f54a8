import {
  advanceSeconds,
  getButton,
  openApp,
  updateDevSettings,
  waitForSheetToClose,
} from './support/app';
import {
  closeSheet,
  expectReaderPage,
  finishPage,
  openReader,
  toggleReaderOption,
} from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { getPageRow } from './support/today';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await openReader(page, 582);
});

test.describe('on Back with a running timer', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Start timer').click();
    await getButton(page, 'Back').click();
  });

  test('Keep revising keeps the timer running', async ({ page }) => {
    await getButton(page, 'Keep revising').click();
    await waitForSheetToClose(page);

    await expect(getButton(page, 'Stop timer')).toBeVisible();
  });

  test('Leave without saving keeps the page due', async ({ page }) => {
    await getButton(page, 'Leave without saving').click();

    await expect(getPageRow(page, 582)).toContainText('Due');
  });
});

test('the timer pauses while the rating sheet is open', async ({ page }) => {
  await getButton(page, 'Start timer').click();
  await advanceSeconds(page, 120);
  await getButton(page, 'Finish').click();
  await expect(page.getByText(/^2 min/)).toBeVisible();

  await advanceSeconds(page, 600);
  await closeSheet(page);

  await expect(getButton(page, 'Stop timer').getByText(/^2:\d\d$/)).toBeVisible();
});

test('Undo removes the one entry that a double tap on a rating saves', async ({ page }) => {
  await getButton(page, 'Finish').click();
  await getButton(page, 'Strong').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(page.getByText('Page 582 saved as Strong')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getPageRow(page, 582)).toContainText('Due');
});

test('a failed save can be retried', async ({ page }) => {
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Finish').click();
  await getButton(page, 'Weak').click();
  await expect(page.getByRole('alert')).toContainText('That could not be saved');

  await updateDevSettings(page, { isDiskFull: false });
  await getButton(page, 'Weak').click();

  await expect(getPageRow(page, 582)).toContainText('Weak');
});

test('a reader option persists across a restart', async ({ page }) => {
  await toggleReaderOption(page, 'Open the next page after rating');

  await page.goto('/');

  await openReader(page, 582);
  await getButton(page, 'Reader options').click();
  await expect(page.getByRole('switch', { name: 'Open the next page' })).toBeChecked();
});

test('"Open the next page after rating" runs through the day', async ({ page }) => {
  await toggleReaderOption(page, 'Open the next page after rating');

  for (const pageNumber of [582, 583, 584, 585]) {
    await expectReaderPage(page, pageNumber);
    await finishPage(page);
  }

  await expect(page.getByText("Nothing due — you're ahead")).toBeVisible();
  await expect(getButton(page, 'Finish')).toBeHidden();
});
