import { getButton, getCheckbox, openApp, updateDevSettings } from '../support/app';
import { captureScreen } from '../support/screenshot';
import { markSurah } from '../support/setup';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Continue as guest').click();
});

test('juz grid', async ({ page }) => {
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'setup-empty');
  await getCheckbox(page, 'Juz 1').click();
  for (const pageNumber of [22, 23, 24]) await getCheckbox(page, `Page ${pageNumber}`).click();
  await captureScreen(page, 'setup-juz');
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Save').click();
  await captureScreen(page, 'setup-save-failed');
});

test('surah list', async ({ page }) => {
  await markSurah(page, 'Al-Fatihah');
  await getButton(page, 'Clear').click();
  await captureScreen(page, 'setup-surahs');
  await page.getByRole('textbox').fill('xyz');
  await captureScreen(page, 'setup-surahs-no-results');
});

test('cycle and reminder', async ({ page }) => {
  await getCheckbox(page, 'Whole Qur’an').click();
  await captureScreen(page, 'setup-whole-quran');
  await getButton(page, 'Every 7 days').click();
  await captureScreen(page, 'setup-cycle');
  await getButton(page, 'Done').click();
  await getButton(page, /^Daily reminder/).click();
  await captureScreen(page, 'setup-reminder');
});
