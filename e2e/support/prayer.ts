import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, waitForSheetToClose } from './app';
import { localize } from './localize';
import type { FakeCompassState } from '../../dev/prayer/fakeCompass';

export function getPrayerStrip(page: Page): Locator {
  return getButton(page, /, Qibla\s.+°$/);
}

export function getCoordinateField(page: Page, name: 'Latitude' | 'Longitude'): Locator {
  return page.getByRole('textbox', { name: localize(name) });
}

/** Opens the coordinate fields from Today, while no location is set. */
export async function openCoordinatesForm(page: Page) {
  await getButton(page, 'Set location').click();
  await getButton(page, 'Enter coordinates').click();
}

export async function submitCoordinates(page: Page, latText: string, lngText: string) {
  await getCoordinateField(page, 'Latitude').fill(latText);
  await getCoordinateField(page, 'Longitude').fill(lngText);
  await getButton(page, 'Save location').click();
}

/** Types a location on Today. The default is London. */
export async function setLocation(page: Page, latText = '51.5074', lngText = '−0.1278') {
  await openCoordinatesForm(page);
  await submitCoordinates(page, latText, lngText);
  await waitForSheetToClose(page);
}

export async function openPrayerScreen(page: Page) {
  await getPrayerStrip(page).click();
  await expect(page.getByRole('img', { name: localize('Qibla compass') })).toBeVisible();
}

/** Opens the setting whose row starts with `label`, from the Prayer screen. */
export async function openPrayerSetting(page: Page, label: string) {
  await getButton(page, 'Prayer settings').click();
  await getButton(page, new RegExp(`^${label},`)).click();
}

export async function updateFakeCompass(page: Page, changes: Partial<FakeCompassState>) {
  await page.evaluate((values) => devControls.updateFakeCompass(values), changes);
}

/** Opens the dev menu's preview of the Android widget, and returns the wide one. */
export async function openWidgetPreview(page: Page): Promise<Locator> {
  await getButton(page, 'Dev menu').click();
  await page.getByRole('switch', { name: 'Preview the Android widget' }).click();
  return page.getByTestId('widget-4x2');
}
