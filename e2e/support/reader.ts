import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getSwitch, waitForSheetToClose } from './app';
import { localize } from './localize';
import { getPageRow } from './today';
import { getPageJuz } from '../../src/domain/mushaf/juz';

type RatingLabel = 'Strong' | 'Okay' | 'Weak';

const LONG_PRESS_DURATION_MS = 900;

/** `wordIndex` is zero-based. */
export function getWord(page: Page, verseKey: string, wordIndex: number): Locator {
  return page.getByTestId(`word-${verseKey}-${wordIndex}`);
}

export function getAyahMarker(page: Page, verseKey: string): Locator {
  return page.getByTestId(`marker-${verseKey}`);
}

/** Returns the words that Hide text has not hidden. */
export function getShownWords(page: Page): Locator {
  return page.locator('[data-testid^="word-"]:not([aria-hidden="true"])');
}

export async function longPress(target: Locator) {
  await target.click({ delay: LONG_PRESS_DURATION_MS });
}

export async function expectReaderPage(page: Page, pageNumber: number) {
  const subtitle = `Page ${pageNumber} · Juz ${getPageJuz(pageNumber)}`;
  await expect(page.getByText(localize(subtitle))).toBeVisible();
}

/** Opens a page that is listed on Today. */
export async function openReader(page: Page, pageNumber: number) {
  await getPageRow(page, pageNumber).click();
  await expectReaderPage(page, pageNumber);
}

/** Finishes and rates the page that is open in the reader. */
export async function finishPage(page: Page, rating: RatingLabel = 'Strong') {
  await getButton(page, 'Finish').click();
  await getButton(page, rating).click();
  await waitForSheetToClose(page);
}

/** Opens, finishes and rates a page that is listed on Today, and returns to Today. */
export async function revisePage(page: Page, pageNumber: number, rating: RatingLabel = 'Strong') {
  await openReader(page, pageNumber);
  await finishPage(page, rating);
  await expect(getButton(page, 'Finish')).toBeHidden();
}

/** Hides the text for the first time, and dismisses the explanation of the gestures. */
export async function startSelfTest(page: Page) {
  await getButton(page, 'Hide text').click();
  await getButton(page, 'Got it').click();
  await waitForSheetToClose(page);
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
  await waitForSheetToClose(page);
}

export async function toggleReaderOption(page: Page, name: string) {
  await getButton(page, 'Reader options').click();
  await getSwitch(page, name).click();
  await closeSheet(page);
}
