import { getButton, openApp, updateDevSettings } from '../support/app';
import { localize } from '../support/localize';
import { startSelfTest } from '../support/reader';
import { startRecording } from '../support/recordings';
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

test('a recording that is too short', async ({ page }) => {
  await openExtraPage(page, 590);
  await page.evaluate(() => {
    const { recorder } = devControls.services;
    const { stop } = recorder;
    recorder.stop = async () => ({ ...(await stop()), durationMs: 300 });
  });
  await startRecording(page, 0);
  await getButton(page, 'Stop recording').click();
  await expect(page.getByText(localize('That recording was too short to keep.'))).toBeVisible();
  await captureScreen(page, 'recorder-too-short');
});

test('an interrupted recording', async ({ page }) => {
  await openExtraPage(page, 590);
  await startRecording(page, 2);
  // The recorder is then prepared but not recording, as on iOS during a phone call.
  await page.evaluate(() => {
    Object.defineProperty(MediaRecorder.prototype, 'state', { value: 'inactive' });
  });
  await expect(page.getByText(localize('Recording was interrupted'))).toBeVisible();
  await captureScreen(page, 'recorder-interrupted');
});

test('the 30-minute limit', async ({ page }) => {
  await openExtraPage(page, 590);
  await page.clock.install();
  await startRecording(page, 1);
  await page.clock.fastForward('29:53');
  await expect(page.getByText(localize('It reached the 30-minute limit.'))).toBeVisible();
  await captureScreen(page, 'recorder-limit');
});

test('storage that runs low', async ({ page }) => {
  await openExtraPage(page, 590);
  await startRecording(page, 5);
  await page.evaluate(() => {
    devControls.services.fileStore.getFreeBytes = () => 1_000_000;
  });
  await expect(page.getByText(localize('Your phone is almost full'))).toBeVisible();
  await captureScreen(page, 'recorder-storage-low');
});

test('a microphone that is in use', async ({ page }) => {
  await openExtraPage(page, 590);
  await page.evaluate(() => {
    devControls.services.recorder.start = () => Promise.reject(new Error('Session is busy'));
  });
  await getButton(page, 'Record').click();
  await captureScreen(page, 'recorder-failed');
});

test('a full disk', async ({ page }) => {
  await openExtraPage(page, 590);
  await startRecording(page, 2);
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Stop recording').click();
  await captureScreen(page, 'recorder-save-failed');

  await updateDevSettings(page, { isDiskFull: false });
  await getButton(page, 'Try again').click();
  await expect(page.getByText(localize('Recording saved'))).toBeVisible();
  await expect(page.getByText(localize('Recording saved'))).toBeHidden();
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Record').click();
  await captureScreen(page, 'recorder-disk-full');
});

test('leaving with a recording that cannot be saved', async ({ page }) => {
  await openExtraPage(page, 590);
  await startRecording(page, 2);
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Back').click();
  await expect(page.getByText(localize('Your recording is not saved yet'))).toBeVisible();
  await captureScreen(page, 'recorder-left-unsaved');
});

test('a denied microphone', async ({ page }) => {
  await updateDevSettings(page, { deniedPermissions: ['microphone'] });
  await openExtraPage(page, 590);
  await captureScreen(page, 'recorder-denied');
});
