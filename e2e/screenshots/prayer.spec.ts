import { getButton, openApp, updateDevSettings, waitForSheetToClose } from '../support/app';
import { localize } from '../support/localize';
import {
  openPrayerScreen,
  openPrayerSetting,
  setLocation,
  submitCoordinates,
  updateFakeCompass,
} from '../support/prayer';
import { captureBusyScreen, captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { expect, test } from '../support/test';

test('Location sheet', async ({ page, context }) => {
  await openApp(page, { deniedPermissions: ['location'] });
  await setUpJuz30(page);
  await getButton(page, 'Set location').click();
  await captureScreen(page, 'prayer-location-rationale');
  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'prayer-location-denied');

  await updateDevSettings(page, { deniedPermissions: [] });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(null);
  await getButton(page, 'Use my location').click();
  await expect(page.getByText(localize(/^Your position could not be found/))).toBeVisible();
  await submitCoordinates(page, '91', '');
  await captureScreen(page, 'prayer-location-errors');
});

test('Waiting for the position', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await openApp(page);
  await setUpJuz30(page);
  await page.evaluate(() => {
    devControls.services.location.getCoordinates = () => new Promise(() => {});
  });
  await getButton(page, 'Set location').click();
  await getButton(page, 'Use my location').click();
  await captureBusyScreen(page, 'prayer-location-loading');
});

test.describe('in London', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await setUpJuz30(page);
    await setLocation(page);
  });

  test('Compass states', async ({ page }) => {
    await captureScreen(page, 'prayer-today');
    await openPrayerScreen(page);
    await captureScreen(page, 'prayer-compass-turn');
    await updateFakeCompass(page, { heading: 119 });
    await expect(page.getByText(localize('You are facing the Qibla'))).toBeVisible();
    await captureScreen(page, 'prayer-compass-aligned');
    await updateFakeCompass(page, { heading: 200, status: 'uncalibrated' });
    await captureScreen(page, 'prayer-compass-uncalibrated');
    await updateFakeCompass(page, { status: 'tilted' });
    await captureScreen(page, 'prayer-compass-tilted');
  });

  test('Compass without true north or a sensor', async ({ page }) => {
    await updateDevSettings(page, { deniedPermissions: ['location'] });
    await openPrayerScreen(page);
    await expect(page.getByText(localize(/follows magnetic north/))).toBeVisible();
    await captureScreen(page, 'prayer-compass-magnetic-north');
    await getButton(page, 'Back').click();
    await updateFakeCompass(page, { status: 'missing' });
    await openPrayerScreen(page);
    await captureScreen(page, 'prayer-compass-no-sensor');
  });

  test('Compass before its first reading', async ({ page }) => {
    await page.evaluate(() => {
      devControls.services.compass.subscribe = () => () => {};
    });
    await openPrayerScreen(page);
    await captureScreen(page, 'prayer-compass-starting');
  });

  test('Prayer settings', async ({ page }) => {
    await openPrayerScreen(page);
    await getButton(page, 'Prayer settings').click();
    await captureScreen(page, 'prayer-settings-menu');
    await getButton(page, /^Method,/).click();
    await captureScreen(page, 'prayer-settings-method');
    await updateDevSettings(page, { isDiskFull: true });
    await page.getByRole('radio', { name: localize('Umm al-Qura') }).click();
    await captureScreen(page, 'prayer-settings-method-failed');
    await getButton(page, 'Close').click();
    await openPrayerSetting(page, 'Asr');
    await captureScreen(page, 'prayer-settings-madhab');
    await getButton(page, 'Close').click();
    await openPrayerSetting(page, 'Adjust times');
    await getButton(page, 'Fajr a minute earlier').click({ clickCount: 12 });
    await getButton(page, 'Maghrib a minute later').click({ clickCount: 3 });
    await captureScreen(page, 'prayer-settings-adjustments');
    await getButton(page, 'Save').click();
    await captureScreen(page, 'prayer-settings-adjustments-failed');
  });

  test('Removed location', async ({ page }) => {
    await openPrayerScreen(page);
    await openPrayerSetting(page, 'Location');
    await captureScreen(page, 'prayer-location-current');
    await getButton(page, 'Remove location').click();
    await getButton(page, 'Close').click();
    await waitForSheetToClose(page);
    await captureScreen(page, 'prayer-location-missing');
  });
});

const SUMMER_CITIES = [
  { name: 'tromso', timezoneId: 'Europe/Oslo', lat: '69,6492', lng: '18,9553' },
  { name: 'reykjavik', timezoneId: 'Atlantic/Reykjavik', lat: '64.1466', lng: '-21.9426' },
];

for (const { name, timezoneId, lat, lng } of SUMMER_CITIES) {
  test.describe(`in ${name}`, () => {
    test.use({ timezoneId });

    test('Estimated times', async ({ page }) => {
      await openApp(page, { time: '2027-06-24T19:00:00Z' });
      await setUpJuz30(page);
      await setLocation(page, lat, lng);
      await captureScreen(page, `prayer-today-${name}`);
      await openPrayerScreen(page);
      await captureScreen(page, `prayer-times-${name}`, {
        scrollTarget: page.getByText(localize(/Your mosque may follow another rule/)),
      });
    });
  });
}
