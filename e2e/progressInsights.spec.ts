import { readFile } from 'node:fs/promises';

import { getButton, openApp } from './support/app';
import { openInsights } from './support/progress';
import {
  expectReaderPage,
  finishPage,
  getWord,
  longPress,
  openReader,
  revisePage,
} from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { getPageRow } from './support/today';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('the empty state leads to a first revision, which fills Insights', async ({ page }) => {
  await openInsights(page);

  await getButton(page, 'Revise page 582').click();
  await finishPage(page);

  await openInsights(page);
  await expect(page.getByText('1 of 23 pages')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Pages per day: 1 in all/ })).toBeVisible();
  await expect(page.getByText(/NaN|Infinity/)).toHaveCount(0);
});

test('a weak page opens the reader', async ({ page }) => {
  await revisePage(page, 583, 'Weak');
  await openInsights(page);

  await getPageRow(page, 583).click();

  await expectReaderPage(page, 583);
});

test.describe('after a revision with two mistake marks', () => {
  test.beforeEach(async ({ page }) => {
    await openReader(page, 582);
    await longPress(getWord(page, '78:14', 0));
    await longPress(getWord(page, '78:14', 2));
    await finishPage(page, 'Okay');
    await openInsights(page);
  });

  test('Insights lists the ayah', async ({ page }) => {
    await expect(getButton(page, /^Page 582, .*, Ayah 14, 2 mistakes$/)).toBeVisible();
  });

  test('the weekly report reaches the share sheet', async ({ page }) => {
    await getButton(page, /^Weekly report/).click();

    const download = page.waitForEvent('download');
    await getButton(page, 'Share report').click();

    const text = await readFile(await (await download).path(), 'utf8');
    expect(text).toContain('Strong: 0 · Okay: 1 · Weak: 0');
    expect(text).toContain('Fri 8 Jan: 582');
    expect(text).toContain('78:14 · Page 582 · 2 mistakes');
  });
});
