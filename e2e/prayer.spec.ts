import {
  advanceSeconds,
  getButton,
  openApp,
  openTab,
  updateDevSettings,
  waitForSheetToClose,
} from './support/app';
import {
  getPrayerStrip,
  openPrayerScreen,
  openPrayerSetting,
  openWidgetPreview,
  setLocation,
} from './support/prayer';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await setLocation(page, '51.5074', '−0.1278');
});

test('acceptance 8: with the location 51.5074, −0.1278, the widget bearing is 119°', async ({
  page,
}) => {
  const widget = await openWidgetPreview(page);
  await expect(widget).toContainText('Qibla119°');
  await expect(widget.locator('[transform^="rotate(119"]')).toBeVisible();
});

test('Today moves on to the next prayer as time passes', async ({ page }) => {
  await expect(getPrayerStrip(page)).toHaveAccessibleName(/^Asr 13:53, in 4\d min, Qibla 119°$/);
  await advanceSeconds(page, 3600);
  await expect(getPrayerStrip(page)).toHaveAccessibleName(/^Maghrib 16:10, in 1 h 5\d min/);
});

test("after Isha, the day's times end with tomorrow's Fajr", async ({ page }) => {
  await advanceSeconds(page, 8 * 3600);
  await openPrayerScreen(page);
  await expect(page.getByRole('listitem')).toHaveText([
    /^Fajr.*06:02$/,
    /^Sunrise.*08:04$/,
    /^Dhuhr.*12:08$/,
    /^Asr.*13:53$/,
    /^Maghrib.*16:10$/,
    /^Isha.*18:06$/,
    /^Fajrin 8 h.*06:02Tomorrow$/,
  ]);
});

test('the madhab in Settings changes Asr on Today', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Asr, Standard').click();
  await page.getByRole('radio', { name: 'Hanafi' }).click();
  await waitForSheetToClose(page);
  await openTab(page, 'Today');
  await expect(getPrayerStrip(page)).toContainText('Asr 14:24');
});

test('an adjustment and the location persist across a restart', async ({ page }) => {
  await openPrayerScreen(page);
  await openPrayerSetting(page, 'Adjust times');
  await getButton(page, 'Asr a minute later').click({ clickCount: 2 });
  await getButton(page, 'Save').click();
  await waitForSheetToClose(page);
  await page.reload();
  await expect(getPrayerStrip(page)).toContainText('Asr 13:55');
});

test('a method that cannot be saved shows an error and is not selected', async ({ page }) => {
  await openPrayerScreen(page);
  await openPrayerSetting(page, 'Method');
  await updateDevSettings(page, { isDiskFull: true });
  await page.getByRole('radio', { name: 'Karachi' }).click();
  await expect(page.getByRole('alert')).toContainText('That could not be saved');
  await expect(page.getByRole('radio', { name: 'Muslim World League' })).toBeChecked();
});
