import { THEME_NAMES } from '../../src/theme/themes';
import { getButton, openApp, openTab, updateDevSettings } from '../support/app';
import { localize } from '../support/localize';
import { loadSampleHistory } from '../support/samples';
import { captureScreen } from '../support/screenshot';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await loadSampleHistory(page, 'threeMonths');
  await openTab(page, 'Settings');
});

test('Settings', async ({ page }) => {
  await captureScreen(page, 'settings');
  await getButton(page, /^Cycle length/).click();
  await captureScreen(page, 'settings-cycle');

  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'One day shorter').click({ clickCount: 6, delay: 50 });
  await getButton(page, 'Done').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'settings-cycle-save-failed');
});

test('Themes', async ({ page }) => {
  await captureScreen(page, 'theme-swatches', {
    scrollTarget: page.getByRole('radiogroup', { name: localize('Theme') }),
  });
  await openTab(page, 'Progress');
  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'theme', { themeNames: THEME_NAMES });
});
