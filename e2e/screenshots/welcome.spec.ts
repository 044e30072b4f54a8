import { expectWelcome, signIn } from '../support/account';
import { getButton, openApp, updateDevSettings } from '../support/app';
import { closeSheet } from '../support/reader';
import { captureScreen } from '../support/screenshot';
import { stubServerError } from '../support/serverErrors';
import { test } from '../support/test';

test('Welcome', async ({ page }) => {
  await openApp(page);
  await expectWelcome(page);
  await captureScreen(page, 'welcome');

  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Continue as guest').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'welcome-save-failed');
});

test('a start that fails', async ({ page }) => {
  // React logs each error that an error boundary catches.
  await page.addInitScript(() => {
    console.error = () => {};
  });
  await openApp(page, { isReadFailing: true });
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'error');
});

test.describe('an ended session', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await signIn(page);
  });

  test('expired', async ({ page }) => {
    await stubServerError(page, '/sync', 401, 'invalid_token');
    await page.reload();
    await expectWelcome(page);
    await captureScreen(page, 'welcome-session-expired');
  });

  test('deleted on another device', async ({ page }) => {
    await stubServerError(page, '/sync', 401, 'account_deleted');
    await page.reload();
    await getButton(page, 'Erase from this phone').waitFor();
    await captureScreen(page, 'welcome-account-deleted');

    await updateDevSettings(page, { isDiskFull: true });
    await getButton(page, 'Keep them as a guest').click();
    await captureScreen(page, 'welcome-account-deleted-save-failed');

    await closeSheet(page);
    await captureScreen(page, 'welcome-account-deleted-notice');
  });
});
