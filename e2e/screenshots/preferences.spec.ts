import { THEME_NAMES } from '../../src/theme/themes';
import { getButton, openApp, openTab } from '../support/app';
import { localize } from '../support/localize';
import { closeSheet } from '../support/reader';
import { loadSampleHistory } from '../support/samples';
import { captureScreen } from '../support/screenshot';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await loadSampleHistory(page, 'threeMonths');
  await openTab(page, 'Settings');
});

test('Cycle length', async ({ page }) => {
  await getButton(page, /^Cycle length/).click();
  await captureScreen(page, 'settings-cycle');
});

test('Themes', async ({ page }) => {
  await page.getByRole('radiogroup', { name: localize('Theme') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'theme-swatches');
  await openTab(page, 'Progress');
  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'theme', { themeNames: THEME_NAMES });
});

test('About', async ({ page }) => {
  await getButton(page, /^About Dawr/).click();
  await captureScreen(page, 'about');
  await getButton(page, /^Uthmanic Hafs/).click();
  await captureScreen(page, 'about-font-terms');
  await closeSheet(page);
  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'about-privacy');
  await getButton(page, 'Back').click();
  await getButton(page, 'Open-source licences').click();
  await captureScreen(page, 'about-licenses');
});
