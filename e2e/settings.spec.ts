import { colord } from 'colord';

import { getButton, openApp, openTab, updateDevSettings, waitForSheetToClose } from './support/app';
import { closeSheet, getWord, openReader } from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { expectListedPages } from './support/today';
import { themes } from '../src/theme/themes';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await openTab(page, 'Settings');
});

test('a confirmed cycle length changes Today', async ({ page }) => {
  await getButton(page, /^Cycle length/).click();
  await getButton(page, 'One day longer').click();

  await getButton(page, 'Done').click();
  await waitForSheetToClose(page);

  await openTab(page, 'Today');
  await expectListedPages(page, [582, 583, 584]);
});

test('an unconfirmed cycle length is not applied', async ({ page }) => {
  await getButton(page, /^Cycle length/).click();
  await getButton(page, 'One day longer').click();

  await closeSheet(page);

  await expect(getButton(page, 'Cycle length, 7 days · 4 a day')).toBeVisible();
});

test('the night theme applies to the Mushaf, also after a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Night' }).click();
  await openTab(page, 'Today');

  await page.goto('/');
  await openReader(page, 582);

  const expectedColor = colord(themes.night.pageText).toRgbString();
  await expect(getWord(page, '78:1', 0)).toHaveCSS('color', expectedColor);
});

test('a sheet that opens again does not show its earlier failure', async ({ page }) => {
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, /^Cycle length/).click();
  await getButton(page, 'One day longer').click();
  await getButton(page, 'Done').click();
  await page.getByRole('alert').waitFor();
  await closeSheet(page);

  await getButton(page, /^Cycle length/).click();
  await getButton(page, 'Done').waitFor();

  await expect(page.getByRole('alert')).toHaveCount(0);
});
