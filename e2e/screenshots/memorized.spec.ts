import { getButton, getCheckbox, openApp, openTab, updateDevSettings } from '../support/app';
import { openPageEditor } from '../support/progress';
import { closeSheet } from '../support/reader';
import { loadSampleHistory } from '../support/samples';
import { captureScreen } from '../support/screenshot';
import { saveSetup } from '../support/setup';
import { test } from '../support/test';
import { getPageRow } from '../support/today';

test.beforeEach(({ page }) => openApp(page));

test('The strength map', async ({ page }) => {
  await loadSampleHistory(page, 'threeMonths');
  await openTab(page, 'Memorized');
  await captureScreen(page, 'memorized');
  await getPageRow(page, 564).click();
  await captureScreen(page, 'memorized-page');
  await closeSheet(page);
  await updateDevSettings(page, { isReadFailing: true });
  await getPageRow(page, 565).click();
  await captureScreen(page, 'memorized-page-history-error');
});

test('The strength map of a beginner', async ({ page }) => {
  await loadSampleHistory(page, 'beginner');
  await openTab(page, 'Memorized');
  await captureScreen(page, 'memorized-beginner');
  await getPageRow(page, 601).click();
  await captureScreen(page, 'memorized-page-unmarked');
});

test('The page editor', async ({ page }) => {
  await getButton(page, 'Continue as guest').click();
  await getCheckbox(page, 'Juz 1').click();
  await saveSetup(page);
  await openPageEditor(page);
  await captureScreen(page, 'memorized-edit');
  for (const pageNumber of [9, 22, 23, 24]) {
    await getCheckbox(page, `Page ${pageNumber}`).click();
  }
  await captureScreen(page, 'memorized-edit-changed');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'memorized-edit-discard');
  await getButton(page, 'Keep editing').click();
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Save').click();
  await captureScreen(page, 'memorized-edit-failed');
  await updateDevSettings(page, { isDiskFull: false });
  await getButton(page, 'Save').click();
  await captureScreen(page, 'memorized-saved');
  await getPageRow(page, 22).click();
  await captureScreen(page, 'memorized-page-new');
});
