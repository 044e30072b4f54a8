import type { Page } from '@playwright/test';

import { getButton, openApp } from './support/app';
import { getAyahMarker, getWord, longPress } from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { openExtraPage } from './support/today';

function getDifferingWords(page: Page, verseKey: string) {
  return page.getByTestId(`ayah-card-${verseKey}`).getByLabel(/, differs$/);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await openExtraPage(page, 590);
});

test('a marked mistake offers its memorized matches, with the differing words', async ({
  page,
}) => {
  const markedWord = getWord(page, '84:25', 5);
  await longPress(markedWord);

  await getButton(page, 'Similar wording').click();

  await expect(page.getByRole('radio')).toHaveText([/Tin 6$/, /Asr 3$/, /Buruj 11$/]);
  await expect(getDifferingWords(page, '84:25')).toHaveText([await markedWord.innerText()]);
  await expect(getDifferingWords(page, '95:6')).toHaveCount(1);
});

test('a mistake in an ayah without a match offers nothing', async ({ page }) => {
  await longPress(getWord(page, '85:8', 2));

  await expect(page.getByLabel(/marked as a mistake/)).toBeVisible();
  await expect(getButton(page, 'Similar wording')).toBeHidden();
});

test("the options compare any of the page's ayahs with any of its matches", async ({ page }) => {
  await getButton(page, 'Reader options').click();
  await getButton(page, 'Similar wording').click();

  await getButton(page, /^Al-Buruj 11,/).click();
  await page.getByRole('radio', { name: 'Al-Bayyinah 7' }).click();

  await expect(getDifferingWords(page, '98:7')).toHaveCount(4);
});

test('a long press on the marker of an ayah with no memorized match says so', async ({ page }) => {
  await longPress(getAyahMarker(page, '85:9'));

  await expect(page.getByText('No other ayah you have memorized')).toBeVisible();
});
