import { isArabic } from '../../src/i18n/i18n';
import { getButton, openApp, openTab } from '../support/app';
import { openPrayerScreen, setLocation } from '../support/prayer';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, { time: '2027-01-08T09:25:00Z' });
  await setUpJuz30(page);
});

test('the language sheet', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, /^Language,/).click();
  await captureScreen(page, 'language');
  await page.getByRole('radio', { name: isArabic() ? 'English' : 'العربية' }).click();
  await captureScreen(page, 'language-restart');
});

test.describe('in English with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('prayer times', async ({ page }) => {
    await setLocation(page);
    await captureScreen(page, 'twelve-hour-today');
    await openPrayerScreen(page);
    await captureScreen(page, 'twelve-hour-prayer');
  });
});
