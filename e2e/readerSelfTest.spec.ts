import type { Page } from '@playwright/test';

import { getButton, getSwitch, openApp } from './support/app';
import {
  closeSheet,
  getAyahMarker,
  getShownWords,
  getWord,
  openReader,
  startSelfTest,
  toggleReaderOption,
} from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { getPageCue } from '../src/mushaf/pageCue';

function listTokenCenters(page: Page) {
  return page.locator('[data-testid="mushaf-line"] > *').evaluateAll((tokens) =>
    tokens.map((token) => {
      const { x, y, width, height } = token.getBoundingClientRect();
      return [x + width / 2, y + height / 2];
    }),
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await openReader(page, 582);
});

test('Hide text leaves every word and marker at its position', async ({ page }) => {
  const centers = await listTokenCenters(page);

  await startSelfTest(page);

  await expect(getShownWords(page)).toHaveCount(0);
  expect(await listTokenCenters(page)).toEqual(
    centers.map((center) => center.map((coordinate) => expect.closeTo(coordinate, 1))),
  );
});

test('a tap anywhere reveals the next word', async ({ page }) => {
  await startSelfTest(page);

  await getWord(page, '78:20', 1).click();

  await expect(getShownWords(page)).toHaveAttribute('data-testid', 'word-78:1-0');
});

test('a tap on a marker reveals through its ayah', async ({ page }) => {
  await startSelfTest(page);

  await getAyahMarker(page, '78:3').click();

  await expect(getShownWords(page)).toHaveCount(9);
});

test('the gestures are explained only once', async ({ page }) => {
  await startSelfTest(page);
  await page.goto('/');
  await openReader(page, 582);

  await getButton(page, 'Hide text').click();

  await expect(getButton(page, 'Show text')).toBeVisible();
  await expect(getButton(page, 'Got it')).toBeHidden();
});

test("an option keeps each ayah's first word as a cue", async ({ page }) => {
  await toggleReaderOption(page, 'First word of each ayah');
  await startSelfTest(page);

  await expect(getShownWords(page)).toHaveCount(30);
});

test("the previous page's end stays as a cue", async ({ page }) => {
  await startSelfTest(page);

  await expect(page.getByTestId('page-cue')).toHaveText(getPageCue(582)!.text);
});

test('Large text shows the same words at the chosen size', async ({ page }) => {
  const printedWords = await getShownWords(page).allTextContents();

  await getButton(page, 'Reader options').click();
  await getSwitch(page, 'Large text').click();
  await getButton(page, 'Larger text').click();
  await closeSheet(page);

  await expect(getWord(page, '78:1', 0)).toHaveCSS('font-size', '36px');
  expect(await getShownWords(page).allTextContents()).toEqual(printedWords);
});

test('Large text scrolls to the word that a tap reveals', async ({ page }) => {
  await toggleReaderOption(page, 'Large text');
  await startSelfTest(page);
  await getWord(page, '78:30', 1).scrollIntoViewIfNeeded();
  await expect(getWord(page, '78:1', 0)).not.toBeInViewport();

  await getWord(page, '78:30', 1).click();

  await expect(getWord(page, '78:1', 0)).toBeInViewport();
});
