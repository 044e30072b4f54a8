import { getButton, openApp } from './support/app';
import { finishPage, getWord, longPress, openReader, startSelfTest } from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await openReader(page, 582);
  await longPress(getWord(page, '78:3', 1));
});

test('a second long press unmarks only its own word', async ({ page }) => {
  await longPress(getWord(page, '78:9', 0));

  await longPress(getWord(page, '78:3', 1));

  await expect(page.getByLabel(/marked as a mistake/)).toHaveAttribute(
    'data-testid',
    'word-78:9-0',
  );
});

test('the rating sheet counts the marks', async ({ page }) => {
  await getButton(page, 'Finish').click();

  await expect(page.getByText(/· 1 mistake$/)).toBeVisible();
});

test('leaving with a marked mistake asks first', async ({ page }) => {
  await getButton(page, 'Back').click();

  await expect(page.getByText('The mistakes you marked are saved only when')).toBeVisible();
});

test('a saved mistake shows in the next revision, but not while hidden', async ({ page }) => {
  const pastMistake = page.getByLabel(/a recent mistake/);
  await finishPage(page, 'Okay');

  await openReader(page, 582);
  await expect(pastMistake).toHaveAttribute('data-testid', 'word-78:3-1');

  await startSelfTest(page);
  await expect(pastMistake).toHaveCount(0);
});
