import type { Page } from '@playwright/test';

import { expectWelcome, getSheetButton, setUpAccount, signIn } from './support/account';
import { getButton, openApp, openTab } from './support/app';
import { queueRecording } from './support/backup';
import { revisePage } from './support/reader';
import { getRecordingRow, openRecordings } from './support/recordings';
import { openServerAccount } from './support/serverAccount';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { getPageRow } from './support/today';

test.beforeEach(({ page }) => openApp(page));

async function backUpRecording(page: Page) {
  await queueRecording(page);
  await expect(getRecordingRow(page, 600)).toContainText('Backed up');
}

test('acceptance 12: deleting the account removes its rows and its files', async ({ page }) => {
  const email = await setUpAccount(page);
  const account = await openServerAccount(email);
  await backUpRecording(page);
  expect(account.listRecordingFiles()).toHaveLength(1);

  await openTab(page, 'Settings');
  await getButton(page, 'Delete account and data').click();
  await getButton(page, 'Delete everything').click();
  await expectWelcome(page);
  await signIn(page, email);

  await expect(page.getByText('Mark at least one page')).toBeVisible();
  expect(account.listRecordingFiles()).toEqual([]);
});

test('a second device downloads a backed-up recording to play it', async ({ page, secondPage }) => {
  const email = await setUpAccount(page);
  await backUpRecording(page);
  await signIn(secondPage, email);

  await openRecordings(secondPage);
  await getRecordingRow(secondPage, 600).click();

  await expect(getButton(secondPage, 'Pause')).toBeVisible();
});

test("a guest's history joins the account", async ({ page }) => {
  await setUpJuz30(page);
  await revisePage(page, 582, 'Okay');
  await openTab(page, 'Settings');

  const account = await openServerAccount(await signIn(page));

  await expect.poll(() => account.listRows('revisionEntries')).toMatchObject([{ page: 582 }]);
});

test('the history returns at the sign-in after a sign-out', async ({ page }) => {
  const email = await setUpAccount(page);
  await revisePage(page, 582, 'Okay');
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getSheetButton(page, 'Sign out').click();
  await expectWelcome(page);

  await signIn(page, email);

  await expect(getPageRow(page, 582)).toContainText('Okay');
});

test("a guest erases the phone's data", async ({ page }) => {
  await setUpJuz30(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Erase data on this phone').click();
  await getButton(page, 'Erase everything').click();

  await getButton(page, 'Continue as guest').click();

  await expect(page.getByText('Mark at least one page')).toBeVisible();
});

test("a guest's backup row leads to Sign-in", async ({ page }) => {
  await setUpJuz30(page);
  await openTab(page, 'Settings');

  await getButton(page, /^Back up recordings,/).click();

  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeVisible();
});
