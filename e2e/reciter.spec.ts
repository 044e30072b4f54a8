import { getButton, openApp, openTab, updateDevSettings, waitForSheetToClose } from './support/app';
import {
  chooseOption,
  chooseRange,
  chooseSpeed,
  expectAudioToPass,
  expectHighlightedAyah,
  observeAudio,
  openPlayer,
  readAudio,
  stubReciters,
} from './support/audio';
import { importReciter } from './support/importReciter';
import { SERVER_URL } from './support/ports';
import { finishPage, getAyahMarker, openReader } from './support/reader';
import { setUpJuz30, setUpSurah } from './support/setup';
import { expect, test } from './support/test';
import { getPageRow, openExtraPage } from './support/today';

test.beforeEach(async ({ page }) => {
  await observeAudio(page);
  await openApp(page);
});

test('imported audio plays from the server, and again offline', async ({ page }, testInfo) => {
  importReciter('Imported tones', 3, testInfo.outputPath('ayahs'));
  await setUpSurah(page, 'Al-Fatihah');
  await openTab(page, 'Settings');
  await getButton(page, 'Reciter').click();
  await chooseOption(page, 'Imported tones');
  await waitForSheetToClose(page);
  await openTab(page, 'Today');

  await openReader(page, 1);
  await getButton(page, 'Listen').click();
  await expectHighlightedAyah(page, '1:2');
  expect((await readAudio(page)).durationSec).toBeCloseTo(21, 0);

  await updateDevSettings(page, { isOffline: true });
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.goto('/');
  await openReader(page, 1);
  await getAyahMarker(page, '1:5').click();
  await expectHighlightedAyah(page, '1:5');
  await expectAudioToPass(page, 13);
});

test.describe('with juz 30', () => {
  test.beforeEach(({ page }) => setUpJuz30(page));

  test('a guest sends no request before using a reciter control', async ({ page }) => {
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await page.goto('/');
    await openTab(page, 'Settings');
    await expect(getButton(page, /^Download today’s audio/)).toBeVisible();
    await openTab(page, 'Today');
    await openReader(page, 582);

    expect(requestedUrls.filter((url) => url.startsWith(SERVER_URL))).toEqual([]);
  });

  test('a page without cached audio can be revised offline', async ({ page }) => {
    await updateDevSettings(page, { isOffline: true });
    await openReader(page, 582);

    await getButton(page, 'Listen').click();
    await expect(page.getByText('Audio unavailable offline')).toBeVisible();
    await finishPage(page);

    await expect(getPageRow(page, 582)).toHaveAccessibleName(/Strong/);
  });

  test('a range stops after its last ayah', async ({ page }) => {
    await openExtraPage(page, 601);
    await openPlayer(page);
    await getButton(page, 'Repeat').click();
    await chooseRange(page, 'Al-Humazah 1', 'Al-Humazah 3');

    await getButton(page, 'Play').click();
    await expectAudioToPass(page, 5);
    await expect(getButton(page, 'Listen')).toBeVisible();

    // 104:3 is the 8th of the page's 20 tones, which are of equal length.
    const { positionSec, durationSec, isPlaying } = await readAudio(page);
    expect(positionSec).toBeCloseTo((durationSec * 8) / 20, 0);
    expect(isPlaying).toBe(false);
  });

  test('the reciter plays at the chosen speed', async ({ page }) => {
    await openReader(page, 582);
    await openPlayer(page);
    await chooseSpeed(page, 1.25);

    await getButton(page, 'Listen').click();

    await expect.poll(() => readAudio(page)).toMatchObject({ isPlaying: true, speed: 1.25 });
  });

  test('a page without audio does not suggest another reciter if there is none', async ({
    page,
  }) => {
    await stubReciters(page, [{ id: 1, name: 'Al-Husary' }]);
    await page.route(`${SERVER_URL}/audio/**`, (route) => route.fulfill({ status: 404 }));
    await openReader(page, 582);

    await getButton(page, 'Listen').click();

    await expect(page.getByRole('alert')).toContainText('You can still revise it.');
  });

  test('a range repeats across pages', async ({ page }) => {
    await openExtraPage(page, 603);
    await openPlayer(page);
    await getButton(page, 'Repeat').click();
    await chooseRange(page, 'Al-Masad 4', 'Al-Masad 5');
    await getButton(page, /^To,/).click();
    await getButton(page, 'Next page').click();
    await chooseOption(page, 'Al-Ikhlas 4');
    await chooseOption(page, '2 times');

    await getButton(page, 'Play').click();

    await expect(page.getByText(/^Al-Ikhlas \d · 1 of 2$/)).toBeVisible();
    await expect(page.getByText(/^Al-Ikhlas \d · 2 of 2$/)).toBeVisible();
    await expect(getButton(page, 'Listen')).toBeVisible();
  });

  test('leaving the reader stops the reciter', async ({ page }) => {
    await openReader(page, 582);
    await getButton(page, 'Listen').click();
    await expectAudioToPass(page, 0.1);

    await getButton(page, 'Back').click();

    await expect.poll(async () => (await readAudio(page)).isPlaying).toBe(false);
  });

  test('today’s downloaded audio plays offline', async ({ page }) => {
    await openTab(page, 'Settings');
    await getButton(page, /^Download today’s audio/).click();
    await expect(page.getByText('4 pages ready offline')).toBeVisible();

    await updateDevSettings(page, { isOffline: true });
    await openTab(page, 'Today');
    await openReader(page, 585);
    await getButton(page, 'Listen').click();

    await expectAudioToPass(page, 1);
  });
});
