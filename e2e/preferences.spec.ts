import { colord } from 'colord';

import { version } from '../package.json';
import { getButton, openApp, openTab, waitForSheetToClose } from './support/app';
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

test.describe('About', () => {
  test.beforeEach(({ page }) => getButton(page, /^About Dawr/).click());

  test('names the version', async ({ page }) => {
    await expect(page.getByText(`Version ${version}`)).toBeVisible();
  });

  test('shows the Mushaf font’s terms', async ({ page }) => {
    await getButton(page, /^Uthmanic Hafs/).click();

    await expect(page.getByText(/^ELECTRONIC END-USER LICENSE AGREEMENT/)).toBeVisible();
  });

  test('shows a library’s licence', async ({ page }) => {
    await getButton(page, 'Open-source licences').click();
    await getButton(page, /^@expo\/vector-icons,/).click();

    await expect(page.getByText(/Permission is hereby granted/)).toBeVisible();
  });

  test('shows the privacy statement', async ({ page }) => {
    await getButton(page, 'Privacy').click();

    await expect(page.getByText(/never sends your location/)).toBeVisible();
  });
});
