import { getButton, openApp, openTab } from '../support/app';
import { closeSheet } from '../support/reader';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { test } from '../support/test';

test('About', async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await openTab(page, 'Settings');
  await getButton(page, /^About Dawr/).click();
  await captureScreen(page, 'about');

  const fontRow = getButton(page, /^Uthmanic Hafs/);
  await captureScreen(page, 'about-credits', { scrollTarget: fontRow });
  await fontRow.click();
  await captureScreen(page, 'about-font-terms');
  await closeSheet(page);

  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'about-privacy');
  await getButton(page, 'Back').click();

  await getButton(page, 'Open-source licences').click();
  await captureScreen(page, 'about-licenses');
  await page.getByRole('button', { name: '@expo/vector-icons' }).click();
  await captureScreen(page, 'about-license');
});
