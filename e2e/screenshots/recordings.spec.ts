import { signIn } from '../support/account';
import { getButton, openApp, openTab, updateDevSettings } from '../support/app';
import { localize, localizeExact } from '../support/localize';
import { SERVER_URL } from '../support/ports';
import { closeSheet } from '../support/reader';
import {
  deleteRecordingFiles,
  getRecordingRow,
  openRecordings,
  recordPage,
} from '../support/recordings';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('a guest’s recordings', async ({ page }) => {
  await openRecordings(page);
  await captureScreen(page, 'recordings-empty');

  await openTab(page, 'Today');
  await recordPage(page, 600, 8);
  await openRecordings(page);
  await getRecordingRow(page, 600).click();
  await captureScreen(page, 'recordings-playing');
  await page.getByRole('switch', { name: localize('Back up') }).click();
  await captureScreen(page, 'recordings-backup-signed-out');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'recordings-delete');
  await closeSheet(page);

  await deleteRecordingFiles(page);
  await openTab(page, 'Calendar');
  await openTab(page, 'Recordings');
  await getRecordingRow(page, 600).click();
  await captureScreen(page, 'recordings-file-missing');
});

test('backup states', async ({ page }) => {
  const backupSwitch = page.getByRole('switch', { name: localizeExact('Back up'), exact: true });
  for (const pageNumber of [582, 590, 600, 604]) await recordPage(page, pageNumber);
  await openTab(page, 'Settings');
  await signIn(page);
  await openRecordings(page);

  await getRecordingRow(page, 582).click();
  await backupSwitch.click();
  await captureScreen(page, 'recordings-backup-off');
  await getButton(page, 'Turn on').click();
  await expect(backupSwitch).toContainText(localize('Backed up'));
  await closeSheet(page);

  await page.route(`${SERVER_URL}/recordings/*`, (route) =>
    route.fulfill({
      status: 413,
      json: { code: 'storage_quota_exceeded', message: 'Quota exceeded' },
    }),
  );
  await getRecordingRow(page, 590).click();
  await backupSwitch.click();
  await expect(backupSwitch).toContainText(localize('Backup failed'));
  await captureScreen(page, 'recordings-backup-failed');

  await page.route(`${SERVER_URL}/recordings/*`, () => {});
  await getButton(page, 'Try again').click();
  await expect(backupSwitch).toContainText(localize('Backing up…'));
  await closeSheet(page);
  await getRecordingRow(page, 600).click();
  await backupSwitch.click();
  await closeSheet(page);
  await captureScreen(page, 'recordings-list');

  await updateDevSettings(page, { isOffline: true });
  await deleteRecordingFiles(page);
  await getRecordingRow(page, 582).click();
  await captureScreen(page, 'recordings-download-failed');
});
