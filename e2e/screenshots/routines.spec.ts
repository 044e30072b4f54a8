import {
  advanceDays,
  getButton,
  getCheckbox,
  openApp,
  openTab,
  updateDevSettings,
  waitForSheetToClose,
} from '../support/app';
import { localize } from '../support/localize';
import { chooseMenuAction, submitContinuePage, submitPageRange } from '../support/routines';
import { loadSampleHistory } from '../support/samples';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => openApp(page));

test('logging pages', async ({ page }) => {
  await loadSampleHistory(page, 'threeMonths');
  await chooseMenuAction(page, 'Log pages');
  await captureScreen(page, 'routines-log');

  await openTab(page, 'Yesterday');
  await captureScreen(page, 'routines-log-yesterday');

  await getButton(page, 'Select a range').click();
  await submitPageRange(page, '582', '700');
  await captureScreen(page, 'routines-log-range-error');

  await submitPageRange(page, '100', '110');
  await captureScreen(page, 'routines-log-range-empty');

  await submitPageRange(page, '582', '595');
  await waitForSheetToClose(page);
  await getButton(page, 'Back').click();
  await captureScreen(page, 'routines-log-discard');

  await getButton(page, 'Keep selecting').click();
  await getButton(page, 'Rate').click();
  await captureScreen(page, 'routines-log-rating');

  const sheet = page.locator('[aria-modal]');
  await sheet.getByRole('switch').click();
  await getCheckbox(sheet, 'Page 584').click();
  await getCheckbox(sheet, 'Page 590').click();
  await getButton(sheet, 'Page 590, Weak').click();
  await captureScreen(page, 'routines-log-exceptions');

  await updateDevSettings(page, { isDiskFull: true });
  await getButton(sheet, 'Strong').click();
  await captureScreen(page, 'routines-log-save-failed');
});

test('logging without the pages of yesterday', async ({ page }) => {
  await setUpJuz30(page);
  await updateDevSettings(page, { isReadFailing: true });
  await chooseMenuAction(page, 'Log pages');
  await openTab(page, 'Yesterday');
  await captureScreen(page, 'routines-log-read-error');
});

test('lightening and pausing', async ({ page }) => {
  await setUpJuz30(page);
  await advanceDays(page, 1);
  await expect(page.getByLabel(localize('0 of 8 pages revised'))).toBeVisible();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'routines-menu');

  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, /^Lighten today,/).click();
  await captureScreen(page, 'routines-menu-failed');

  await updateDevSettings(page, { isDiskFull: false });
  await getButton(page, /^Lighten today,/).click();
  await waitForSheetToClose(page);
  await captureScreen(page, 'routines-lightened');

  await page.getByText(localize('4 pages moved to later days')).waitFor({ state: 'hidden' });
  await chooseMenuAction(page, 'Pause the plan');
  await captureScreen(page, 'routines-paused');

  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Resume').click();
  await captureScreen(page, 'routines-resume-failed');

  await updateDevSettings(page, { isDiskFull: false });
  await getButton(page, 'Resume').click();
  await chooseMenuAction(page, 'Log pages');
  await getButton(page, 'Rate').click();
  await getButton(page, 'Okay').click();
  await chooseMenuAction(page, 'Pause the plan');
  await captureScreen(page, 'routines-paused-from-tomorrow');
});

test('continuing from a page', async ({ page }) => {
  await getButton(page, 'Continue as guest').click();
  await getCheckbox(page, 'Whole Qur’an').click();
  await getButton(page, 'From page 1').click();
  await getButton(page, 'Juz 3').click();
  await captureScreen(page, 'routines-continue-setup');

  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Continue from a page').click();
  await submitContinuePage(page, '700');
  await captureScreen(page, 'routines-continue-error');

  await submitContinuePage(page, '293');
  await waitForSheetToClose(page);
  await captureScreen(page, 'routines-continue-pending');

  await getButton(page, /^Continue from a page,/).click();
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Keep my current place').click();
  await captureScreen(page, 'routines-continue-save-failed');
});
