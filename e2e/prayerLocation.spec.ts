import { getButton, openApp, waitForSheetToClose } from './support/app';
import {
  getCoordinateField,
  getPrayerStrip,
  openCoordinatesForm,
  submitCoordinates,
} from './support/prayer';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';

test.use({ geolocation: { latitude: 51.5074, longitude: -0.1278 }, permissions: ['geolocation'] });

test("Setup explains why, then takes the phone's position", async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Continue as guest').click();
  await getButton(page, 'Location, Not set').click();
  await expect(page.getByText(/^Prayer times and the Qibla depend on where you are/)).toBeVisible();
  await getButton(page, 'Use my location').click();
  await waitForSheetToClose(page);
  await expect(getButton(page, 'Location, 51.51° N, 0.13° W')).toBeVisible();
});

test('with access denied, coordinates can be typed', async ({ page }) => {
  await openApp(page, { deniedPermissions: ['location'] });
  await setUpJuz30(page);
  await getButton(page, 'Set location').click();
  await getButton(page, 'Use my location').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await submitCoordinates(page, '٥١٫٥٠٧٤', '-0,1278');
  await expect(getPrayerStrip(page)).toContainText('Qibla 119°');
});

test.describe('the coordinate fields', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await setUpJuz30(page);
    await openCoordinatesForm(page);
  });

  test('reject latitude 91 and an empty longitude', async ({ page }) => {
    await submitCoordinates(page, '91', '');
    await expect(page.getByRole('alert')).toHaveText(['Must be −90 to 90', 'Enter a longitude']);
  });

  test('are both filled by a pasted pair', async ({ page }) => {
    await getCoordinateField(page, 'Latitude').fill('51.5074, -0.1278');
    await expect(getCoordinateField(page, 'Latitude')).toHaveValue('51.5074');
    await expect(getCoordinateField(page, 'Longitude')).toHaveValue('-0.1278');
  });

  test('accept a pair that is typed into the first one', async ({ page }) => {
    await getCoordinateField(page, 'Latitude').pressSequentially('51.5074, -0.1278');
    await getButton(page, 'Save location').click();
    await expect(getPrayerStrip(page)).toContainText('Qibla 119°');
  });
});
