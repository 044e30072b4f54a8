import { signIn } from '../support/account';
import { getButton, getSwitch, openApp, openTab, updateDevSettings } from '../support/app';
import { localize } from '../support/localize';
import { SERVER_URL } from '../support/ports';
import { closeSheet } from '../support/reader';
import { captureReadStates } from '../support/readStates';
import {
  corruptRecordingFiles,
  deleteRecordingFiles,
  getRecordingRow,
  openRecordings,
  recordPage,
} from '../support/recordings';
import { captureScreen } from '../support/screenshot';
import { stubServerError } from '../support/serverErrors';
import { setUpJuz30 } from '../support/setup';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('no recordings to list', async ({ page }) => {
  await openTab(page, 'Progress');
  await getButton(page, 'Previous month').waitFor();
  await captureReadStates(page, 'recordings', () => openTab(page, 'Recordings'));
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'recordings-empty');
});

test('a guest’s recording', async ({ page }) => {
  await recordPage(page, 600, 8);
  await openRecordings(page);
  await getRecordingRow(page, 600).click();
  await captureScreen(page, 'recordings-playing');
  await getSwitch(page, 'Back up').click();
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

test('failed actions on a recording', async ({ page }) => {
  await recordPage(page, 600);
  await corruptRecordingFiles(page);
  await openRecordings(page);
  await getRecordingRow(page, 600).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'recordings-damaged');

  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Share').click();
  await captureScreen(page, 'recordings-share-failed');
  await closeSheet(page);
  await getRecordingRow(page, 600).click();
  await getSwitch(page, 'Back up').click();
  await captureScreen(page, 'recordings-backup-change-failed');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Cancel').waitFor();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'recordings-delete-failed');
});

test('backup states', async ({ page }) => {
  const backupSwitch = getSwitch(page, 'Back up');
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

  await stubServerError(page, '/recordings/*', 413, 'storage_quota_exceeded');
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

  await deleteRecordingFiles(page);
  await getRecordingRow(page, 582).click();
  await captureScreen(page, 'recordings-downloading');
  await closeSheet(page);
  await updateDevSettings(page, { isOffline: true });
  await getRecordingRow(page, 582).click();
  await captureScreen(page, 'recordings-download-failed');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'recordings-delete-with-backup');
});
