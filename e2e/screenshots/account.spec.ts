import type { Locator, Page } from '@playwright/test';

import { expectWelcome, getSyncRow, setUpAccount, signIn } from '../support/account';
import { getButton, openApp, openTab, updateDevSettings } from '../support/app';
import { queueRecording } from '../support/backup';
import { importFile, openRestoreSheet } from '../support/dataTransfer';
import { localize } from '../support/localize';
import { SERVER_URL } from '../support/ports';
import { closeSheet } from '../support/reader';
import { captureScreen } from '../support/screenshot';
import { stubServerError } from '../support/serverErrors';
import { setUpJuz30 } from '../support/setup';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => openApp(page));

function scrollToCenter(target: Locator) {
  return target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openAccountSettings(page: Page) {
  await setUpAccount(page);
  await openTab(page, 'Settings');
  await expect(getSyncRow(page)).toContainText(localize('Up to date'));
  await scrollToCenter(page.getByRole('switch', { name: localize('Back up recordings') }));
}

test("a guest's account and data settings", async ({ page }) => {
  await setUpJuz30(page);
  await openTab(page, 'Settings');
  await scrollToCenter(getButton(page, /^Export to a file/));
  await captureScreen(page, 'account-guest');

  await importFile(page, { text: '{"format":"dawr-export","version":1,"tables":{"settings":[{' });
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, /^Export to a file/).click();
  await scrollToCenter(getButton(page, 'Erase data on this phone'));
  await captureScreen(page, 'account-transfer-errors');

  await getButton(page, 'Erase data on this phone').click();
  await captureScreen(page, 'account-erase');
});

test('the sync states and confirmations of an account', async ({ page }) => {
  await openAccountSettings(page);
  await captureScreen(page, 'account-synced');

  await updateDevSettings(page, { isOffline: true });
  await page.getByRole('switch', { name: localize('Back up recordings') }).click();
  await expect(getSyncRow(page)).toContainText(localize('1 change waiting'));
  await captureScreen(page, 'account-offline');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
  await closeSheet(page);

  await getButton(page, 'Delete account and data').click();
  await captureScreen(page, 'account-delete');
  await getButton(page, 'Delete everything').click();
  await captureScreen(page, 'account-delete-offline');
});

test('a rejected change', async ({ page }) => {
  await openAccountSettings(page);
  await page.route(`${SERVER_URL}/sync`, (route) =>
    route.continue({
      postData: route.request().postData()!.replace('backupEnabled', 'unknownKey'),
    }),
  );
  await page.getByRole('switch', { name: localize('Back up recordings') }).click();
  await page.getByText(localize('The server refused')).waitFor();
  await captureScreen(page, 'account-rejected-change');
});

test('a full backup', async ({ page }) => {
  await stubServerError(page, '/recordings/*', 413, 'storage_quota_exceeded');
  await setUpAccount(page);
  await queueRecording(page);
  await openTab(page, 'Settings');
  await scrollToCenter(page.getByText(localize('Your backup space is full')));
  await captureScreen(page, 'account-backup-full');
});

test('a server failure, then an expired session', async ({ page }) => {
  await openAccountSettings(page);
  await stubServerError(page, '/sync', 503, 'service_unavailable');
  await getSyncRow(page).click();
  await page.getByText(localize('The server is having trouble')).waitFor();
  await captureScreen(page, 'account-server-error');

  await stubServerError(page, '/sync', 401, 'invalid_token');
  await page.reload();
  await expectWelcome(page);
  await captureScreen(page, 'account-session-expired');
});

test('an account that was deleted on another device', async ({ page }) => {
  await signIn(page);
  await stubServerError(page, '/sync', 401, 'account_deleted');
  await page.reload();
  await getButton(page, 'Erase from this phone').waitFor();
  await captureScreen(page, 'account-deleted-elsewhere');
  await closeSheet(page);
  await captureScreen(page, 'account-deleted-notice');
});

test("Setup's restore sheet", async ({ page }) => {
  await getButton(page, 'Continue as guest').click();
  await openRestoreSheet(page);
  await captureScreen(page, 'restore-sheet');
  await importFile(page, { text: 'page,date' });
  await captureScreen(page, 'restore-sheet-foreign-file');

  await signIn(page);
  await openRestoreSheet(page);
  await captureScreen(page, 'restore-sheet-signed-in');
});
