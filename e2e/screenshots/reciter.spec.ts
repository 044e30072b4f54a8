import type { Page } from '@playwright/test';

import {
  getButton,
  openApp,
  openTab,
  updateDevSettings,
  waitForSheetToClose,
} from '../support/app';
import {
  chooseOption,
  chooseRange,
  observeAudio,
  openPlayer,
  stubReciters,
} from '../support/audio';
import { localize } from '../support/localize';
import { SERVER_URL } from '../support/ports';
import { closeSheet, getAyahMarker } from '../support/reader';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { expect, test } from '../support/test';
import { openExtraPage } from '../support/today';

async function captureListenResult(page: Page, expectedText: string, name: string) {
  await getButton(page, 'Listen').click();
  await expect(page.getByText(localize(expectedText))).toBeVisible();
  await captureScreen(page, name);
}

test.beforeEach(async ({ page }) => {
  await observeAudio(page);
  await openApp(page);
  await setUpJuz30(page);
});

test('the player and its sheets', async ({ page }) => {
  await openExtraPage(page, 601);
  await openPlayer(page);
  await getButton(page, /^Change reciter/).click();
  await captureScreen(page, 'reciter-list');
  await updateDevSettings(page, { isDiskFull: true });
  await page.getByRole('radio', { checked: false }).first().click();
  await captureScreen(page, 'reciter-change-failed');
  await updateDevSettings(page, { isDiskFull: false });
  await closeSheet(page);

  await getButton(page, /^Speed,/).click();
  await captureScreen(page, 'reciter-speed');
  await chooseOption(page, '0.75×');
  await waitForSheetToClose(page);

  await getButton(page, 'Repeat').click();
  await chooseRange(page, 'Al-Humazah 1', 'Al-Fil 5');
  await chooseOption(page, '3 times');
  await captureScreen(page, 'reciter-repeat');
  await getButton(page, /^To,/).click();
  await captureScreen(page, 'reciter-repeat-ayah-picker');
  await chooseOption(page, 'Al-Fil 5');
  await getButton(page, 'Play').click();
  await waitForSheetToClose(page);

  await getAyahMarker(page, '104:2').click();
  await captureScreen(page, 'reciter-playing');
});

test('audio that cannot play', async ({ page }) => {
  await openExtraPage(page, 590);
  await stubReciters(page, []);
  await captureListenResult(page, 'No reciter is installed', 'reciter-none');
  await page.unrouteAll();

  await updateDevSettings(page, { isDiskFull: true });
  await captureListenResult(page, 'No space for audio', 'reciter-disk-full');
  await updateDevSettings(page, { isDiskFull: false, isOffline: true });
  await captureListenResult(page, 'Audio unavailable offline', 'reciter-offline');
  await updateDevSettings(page, { isOffline: false });

  await page.route(`${SERVER_URL}/audio/**`, (route) => route.fulfill({ status: 404 }));
  await captureListenResult(page, 'No audio for this page', 'reciter-page-missing');
  await page.route(`${SERVER_URL}/audio/**`, (route) => route.fulfill({ status: 502 }));
  await captureListenResult(page, 'Audio could not be loaded', 'reciter-server-error');
  await page.route(`${SERVER_URL}/audio/**`, (route) => route.fulfill({ body: 'not audio' }));
  await captureListenResult(page, 'Audio could not be played', 'reciter-unplayable');
  await page.route(`${SERVER_URL}/audio/**`, () => {});
  await captureListenResult(page, 'Loading audio…', 'reciter-loading');
});

test('no reciters to list', async ({ page }) => {
  await stubReciters(page, []);
  await updateDevSettings(page, { isOffline: true });
  await openTab(page, 'Settings');
  await getButton(page, 'Reciter').click();
  await captureScreen(page, 'reciter-list-offline');

  await updateDevSettings(page, { isOffline: false });
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'reciter-list-empty');
});

test('a slow list of reciters', async ({ page }) => {
  await page.route(`${SERVER_URL}/reciters`, () => {});
  await openTab(page, 'Settings');
  await getButton(page, 'Reciter').click();
  await captureScreen(page, 'reciter-list-loading');
});
