import type { Page } from '@playwright/test';

import { getSyncRow, setUpAccount } from '../support/account';
import { getButton, getSwitch, openApp, openTab, updateDevSettings } from '../support/app';
import { queueRecording } from '../support/backup';
import { localize } from '../support/localize';
import { SERVER_URL } from '../support/ports';
import { captureBusyScreen, captureScreen } from '../support/screenshot';
import { openServerAccount } from '../support/serverAccount';
import { stallRequests, stubServerError } from '../support/serverErrors';
import { setUpJuz30 } from '../support/setup';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => openApp(page));

async function openAccountSettings(page: Page) {
  const account = await openServerAccount(await setUpAccount(page));
  await expect.poll(() => account.listRows('memorizedPages')).not.toEqual([]);
  await openTab(page, 'Settings');
  await expect(getSyncRow(page)).toContainText(localize('Up to date'));
}

function captureNotice(page: Page, name: string, noticeText: string) {
  return captureScreen(page, name, { scrollTarget: page.getByText(localize(noticeText)) });
}

test("a guest's account settings", async ({ page }) => {
  await setUpJuz30(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'account-guest', { scrollTarget: getButton(page, /^Coach,/) });

  await getButton(page, 'Erase data on this phone').click();
  await captureScreen(page, 'account-erase');
});

test('syncing', async ({ page }) => {
  await openAccountSettings(page);
  const scrollTarget = getSyncRow(page);
  await captureScreen(page, 'account-synced', { scrollTarget });

  await stallRequests(page, '/sync');
  await getSyncRow(page).click();
  await expect(getSyncRow(page)).toContainText(localize('Syncing…'));
  await captureScreen(page, 'account-syncing', { scrollTarget });
});

test('a change that waits for a connection', async ({ page }) => {
  await openAccountSettings(page);
  await updateDevSettings(page, { isOffline: true });
  await getSwitch(page, 'Back up recordings').click();
  await expect(getSyncRow(page)).toContainText(localize('1 change waiting'));
  await captureNotice(page, 'account-offline', 'You’re offline. Dawr will sync');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
});

test('deleting the account', async ({ page }) => {
  await openAccountSettings(page);
  const deleteRow = getButton(page, 'Delete account and data');
  await captureScreen(page, 'account-actions', { scrollTarget: deleteRow });
  await deleteRow.click();
  await captureScreen(page, 'account-delete');

  await stubServerError(page, '/account', 503, 'service_unavailable');
  await getButton(page, 'Delete everything').click();
  await captureScreen(page, 'account-delete-failed');

  await stallRequests(page, '/account');
  await getButton(page, 'Delete everything').click();
  await captureBusyScreen(page, 'account-deleting');
});

test('a rejected change', async ({ page }) => {
  await openAccountSettings(page);
  await page.route(`${SERVER_URL}/sync`, (route) =>
    route.continue({
      postData: route.request().postData()!.replace('backupEnabled', 'unknownKey'),
    }),
  );
  await getSwitch(page, 'Back up recordings').click();
  await captureNotice(page, 'account-rejected-change', 'The server refused');
});

test('a full backup', async ({ page }) => {
  await stubServerError(page, '/recordings/*', 413, 'storage_quota_exceeded');
  await setUpAccount(page);
  await queueRecording(page);
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Undo')).toBeHidden();
  await captureNotice(page, 'account-backup-full', 'Your backup space is full');
});

test('a server failure', async ({ page }) => {
  await openAccountSettings(page);
  await stubServerError(page, '/sync', 503, 'service_unavailable');
  await getSyncRow(page).click();
  await captureNotice(page, 'account-server-error', 'The server is having trouble');
});

test('a switch that cannot be saved', async ({ page }) => {
  await openAccountSettings(page);
  await updateDevSettings(page, { isDiskFull: true });
  await getSwitch(page, 'Coach').click();
  await captureNotice(page, 'account-save-failed', 'That could not be saved');
});
