import { advanceSeconds, getButton, getSwitch, openApp, updateDevSettings } from '../support/app';
import {
  closeSheet,
  finishPage,
  getAyahMarker,
  getWord,
  longPress,
  openReader,
  toggleReaderOption,
} from '../support/reader';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { test } from '../support/test';
import { openExtraPage } from '../support/today';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await openExtraPage(page, 590);
});

test('self-test', async ({ page }) => {
  await captureScreen(page, 'reader');
  await toggleReaderOption(page, 'First word of each ayah');
  await getButton(page, 'Start timer').click();
  await advanceSeconds(page, 45);
  await getButton(page, 'Hide text').click();
  await captureScreen(page, 'reader-gestures');
  await closeSheet(page);
  await getAyahMarker(page, '85:8').click();
  await longPress(getWord(page, '85:8', 2));
  await captureScreen(page, 'reader-hidden');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'reader-leave');
});

test('rating', async ({ page }) => {
  await advanceSeconds(page, 110);
  await longPress(getWord(page, '85:8', 2));
  await getButton(page, 'Finish').click();
  await captureScreen(page, 'reader-rating');
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Okay').click();
  await captureScreen(page, 'reader-save-failed');
});

test('past mistakes', async ({ page }) => {
  await longPress(getWord(page, '85:8', 2));
  await longPress(getWord(page, '85:11', 5));
  await finishPage(page, 'Okay');
  await captureScreen(page, 'reader-saved');
  await openReader(page, 590);
  await captureScreen(page, 'reader-past-mistakes');
});

test('a failed Undo', async ({ page }) => {
  await finishPage(page);
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Undo').click();
  await captureScreen(page, 'reader-undo-failed');
});

test('large text', async ({ page }) => {
  await getButton(page, 'Reader options').click();
  await getSwitch(page, 'Large text').click();
  await captureScreen(page, 'reader-options');
  await closeSheet(page);
  await captureScreen(page, 'reader-large-text');
});

test('similar wording', async ({ page }) => {
  await longPress(getWord(page, '84:25', 5));
  await longPress(getWord(page, '85:11', 5));
  await captureScreen(page, 'reader-similar-offer');
  await getButton(page, 'Similar wording').click();
  await captureScreen(page, 'reader-similar-list');
  await getButton(page, /^Al-Inshiqaq 25,/).click();
  await captureScreen(page, 'reader-similar');
  await closeSheet(page);
  await longPress(getAyahMarker(page, '85:9'));
  await captureScreen(page, 'reader-similar-empty');
});
