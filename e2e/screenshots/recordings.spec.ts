import { signIn } from '../support/account';
import { getButton, openApp, openTab, updateDevSettings } from '../support/app';
import { SERVER_URL } from '../support/ports';
import { closeSheet, startSelfTest } from '../support/reader';
import {
  deleteRecordingFiles,
  getRecordingRow,
  openRecordings,
  recordPage,
  startRecording,
} from '../support/recordings';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { expect, test } from '../support/test';
import { openExtraPage } from '../support/today';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('recording in the reader', async ({ page }) => {
  await openExtraPage(page, 590);
  await startSelfTest(page);
  await startRecording(page, 2);
  await captureScreen(page, 'recorder-running');

  await getButton(page, 'Stop recording').click();
  await captureScreen(page, 'recorder-saved');
});

test('an interrupted recording', async ({ page }) => {
  await openExtraPage(page, 590);
  // Pauses the capture after two seconds, as iOS does for a phone call.
  await page.evaluate(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function () {
      start.call(this);
      setTimeout(() => this.pause(), 2000);
    };
  });
  await getButton(page, 'Record').click();
  await expect(page.getByText('Recording was interrupted')).toBeVisible();
  await captureScreen(page, 'recorder-interrupted');
});

test('a full disk', async ({ page }) => {
  await openExtraPage(page, 590);
  await startRecording(page, 2);
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Stop recording').click();
  await captureScreen(page, 'recorder-save-failed');

  await updateDevSettings(page, { isDiskFull: false });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Recording saved')).toBeVisible();
  await expect(page.getByText('Recording saved')).toBeHidden();
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Record').click();
  await captureScreen(page, 'recorder-disk-full');
});

test('a denied microphone', async ({ page }) => {
  await updateDevSettings(page, { deniedPermissions: ['microphone'] });
  await openExtraPage(page, 590);
  await captureScreen(page, 'recorder-denied');
});

test('a guest’s recordings', async ({ page }) => {
  await openRecordings(page);
  await captureScreen(page, 'recordings-empty');

  await openTab(page, 'Today');
  await recordPage(page, 600, 8);
  await openRecordings(page);
  await getRecordingRow(page, 600).click();
  await captureScreen(page, 'recordings-playing');
  await page.getByRole('switch', { name: 'Back up' }).click();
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
  const backupSwitch = page.getByRole('switch', { name: 'Back up', exact: true });
  for (const pageNumber of [582, 590, 604]) await recordPage(page, pageNumber);
  await openTab(page, 'Settings');
  await signIn(page);
  await openRecordings(page);

  await getRecordingRow(page, 582).click();
  await backupSwitch.click();
  await captureScreen(page, 'recordings-backup-off');
  await getButton(page, 'Turn on').click();
  await expect(backupSwitch).toContainText('Backed up');
  await closeSheet(page);

  await page.route(`${SERVER_URL}/recordings/*`, (route) => route.abort());
  await getRecordingRow(page, 590).click();
  await backupSwitch.click();
  await expect(backupSwitch).toContainText('Backup failed');
  await captureScreen(page, 'recordings-backup-failed');

  await page.route(`${SERVER_URL}/recordings/*`, () => {});
  await closeSheet(page);
  await expect(page.getByText('Backing up…')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'recordings-list');

  await updateDevSettings(page, { isOffline: true });
  await deleteRecordingFiles(page);
  await getRecordingRow(page, 582).click();
  await captureScreen(page, 'recordings-download-failed');
});
