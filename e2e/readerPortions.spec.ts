import { openApp } from './support/app';
import { getWord, longPress, openReader, startSelfTest } from './support/reader';
import { setUpSurah } from './support/setup';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpSurah(page, 'Al-Kahf');
  await openReader(page, 293);
  await startSelfTest(page);
});

test('a surah that is not memorized is dimmed, and not hidden', async ({ page }) => {
  const word = getWord(page, '17:111', 1);

  await expect(word).toHaveCSS('opacity', '0.45');
  await expect(word).not.toHaveAttribute('aria-hidden', 'true');
});

test('the self-test starts at the memorized surah', async ({ page }) => {
  await getWord(page, '17:111', 1).click();

  await expect(getWord(page, '18:1', 0)).not.toHaveAttribute('aria-hidden', 'true');
  await expect(getWord(page, '18:1', 1)).toHaveAttribute('aria-hidden', 'true');
});

test('only a memorized word can be marked', async ({ page }) => {
  await longPress(getWord(page, '17:111', 1));
  await longPress(getWord(page, '18:1', 1));

  await expect(page.getByLabel(/marked as a mistake/)).toHaveAttribute(
    'data-testid',
    'word-18:1-1',
  );
});
