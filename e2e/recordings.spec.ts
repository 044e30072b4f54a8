import { getButton, getSwitch, openApp, updateDevSettings } from './support/app';
import { expectAudioToPass, observeAudio, readAudio } from './support/audio';
import { openReader } from './support/reader';
import { getRecordingRow, openRecordings, recordPage, startRecording } from './support/recordings';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { openExtraPage } from './support/today';

test.beforeEach(async ({ page }) => {
  await observeAudio(page);
  await openApp(page);
  await setUpJuz30(page);
});

test('acceptance 6: a 10 s recording of page 600 is listed and plays back', async ({ page }) => {
  await openExtraPage(page, 600);
  await startRecording(page, 10);
  await getButton(page, 'Stop recording').click();
  await expect(page.getByText('Recording saved')).toBeVisible();

  await page.goto('/');
  await openRecordings(page);
  await expect(getRecordingRow(page, 600)).toHaveAccessibleName(/8 Jan 2027, 13:1\d, 1[0-2] s/);
  await getRecordingRow(page, 600).click();

  await expectAudioToPass(page, 9);
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('acceptance 7: a denied microphone disables Record and shows the link', async ({ page }) => {
  await updateDevSettings(page, { deniedPermissions: ['microphone'] });
  await openReader(page, 582);

  await expect(getButton(page, 'Record')).toBeDisabled();
  await page.getByRole('link', { name: 'Enable microphone in Settings' }).click();

  await expect(getButton(page, 'Record')).toBeEnabled();
});

test('leaving the reader saves the running recording', async ({ page }) => {
  await openReader(page, 582);
  await startRecording(page, 2);

  await getButton(page, 'Back').click();

  await openRecordings(page);
  await expect(getRecordingRow(page, 582)).toBeVisible();
});

test('the slider seeks within a recording', async ({ page }) => {
  await recordPage(page, 600, 8);
  await openRecordings(page);
  await getRecordingRow(page, 600).click();
  await getButton(page, 'Pause').click();

  const slider = page.getByRole('slider', { name: 'Playback position' });
  await slider.click({ position: { x: (await slider.boundingBox())!.width * 0.7, y: 22 } });
  await getButton(page, 'Play').click();

  await expect(page.getByRole('timer')).toHaveText(/0:0[5-8]/);
  expect((await readAudio(page)).positionSec).toBeGreaterThan(5);
});

test('a guest who marks a recording for backup is led to the sign-in form', async ({ page }) => {
  await recordPage(page, 600);
  await openRecordings(page);
  await getRecordingRow(page, 600).click();
  await getSwitch(page, 'Back up').click();

  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeVisible();
});

test('a recording is deleted after a confirmation', async ({ page }) => {
  await recordPage(page, 600);
  await openRecordings(page);
  await getRecordingRow(page, 600).click();

  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete this recording?')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No recordings yet')).toBeVisible();
});
