import { getButton, openApp } from '../support/app';
import { openReader, startSelfTest } from '../support/reader';
import { captureScreen } from '../support/screenshot';
import { setUpSurah, setUpWholeQuran } from '../support/setup';
import { test } from '../support/test';
import { openExtraPage } from '../support/today';

// The opening pages, the loosest and the densest lines, and each arrangement of surah headings.
const SAMPLE_PAGES = [1, 2, 69, 187, 293, 507, 582, 604];

test('sample pages', async ({ page }) => {
  await openApp(page);
  await setUpWholeQuran(page);
  for (const pageNumber of SAMPLE_PAGES) {
    await openExtraPage(page, pageNumber);
    await captureScreen(page, `mushaf-${pageNumber}`);
    await getButton(page, 'Back').click();
  }
});

test('a page with a surah that is not memorized', async ({ page }) => {
  await openApp(page);
  await setUpSurah(page, 'Al-Kahf');
  await openReader(page, 293);
  await startSelfTest(page);
  await captureScreen(page, 'reader-partly-memorized');
});
