import type { Page } from '@playwright/test';

import { getButton, openApp } from './support/app';
import {
  closeSheet,
  finishPage,
  getAyahMarker,
  getShownWords,
  getWord,
  longPress,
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

test('Hide text hides every word, and moves no word or marker', async ({ page }) => {
  const centers = await listTokenCenters(page);

  await startSelfTest(page);

  await expect(getShownWords(page)).toHaveCount(0);
  expect(await listTokenCenters(page)).toEqual(
    centers.map((center) => center.map((coordinate) => expect.closeTo(coordinate, 1))),
  );
});

test('a tap reveals one word, and a tap on a marker reveals through its ayah', async ({ page }) => {
  await startSelfTest(page);

  await getWord(page, '78:20', 1).click();
  await expect(getShownWords(page)).toHaveAttribute('data-testid', 'word-78:1-0');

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

test("each ayah's first word and the previous page's end serve as cues", async ({ page }) => {
  await toggleReaderOption(page, 'First word of each ayah');
  await startSelfTest(page);

  await expect(getShownWords(page)).toHaveCount(30);
  await expect(page.getByTestId('page-cue')).toHaveText(getPageCue(582)!.text);
});

test('a long press marks or unmarks a word, and the rating sheet counts marks', async ({
  page,
}) => {
  await longPress(getWord(page, '78:3', 1));
  await longPress(getWord(page, '78:9', 0));
  await longPress(getWord(page, '78:3', 1));

  await expect(page.getByLabel(/marked as a mistake/)).toHaveAttribute(
    'data-testid',
    'word-78:9-0',
  );
  await getButton(page, 'Finish').click();
  await expect(page.getByText(/· 1 mistake$/)).toBeVisible();
});

test('leaving with a marked mistake asks first', async ({ page }) => {
  await longPress(getWord(page, '78:3', 1));

  await getButton(page, 'Back').click();

  await expect(page.getByText('The mistakes you marked are saved only when')).toBeVisible();
});

test('a saved mistake shows in the next revision, but not while hidden', async ({ page }) => {
  const pastMistake = page.getByLabel(/a recent mistake/);
  await longPress(getWord(page, '78:3', 1));
  await finishPage(page, 'Okay');

  await openReader(page, 582);
  await expect(pastMistake).toHaveAttribute('data-testid', 'word-78:3-1');

  await startSelfTest(page);
  await expect(pastMistake).toHaveCount(0);
});

test('Large text shows the same words at the chosen size', async ({ page }) => {
  const printedWords = await getShownWords(page).allTextContents();

  await getButton(page, 'Reader options').click();
  await page.getByRole('switch', { name: 'Large text' }).click();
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
