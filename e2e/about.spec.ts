import { version } from '../package.json';
import { getButton, openApp, openTab } from './support/app';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await openTab(page, 'Settings');
  await getButton(page, /^About Dawr/).click();
});

test('About names the version', async ({ page }) => {
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
});

test('About shows the Mushaf font’s terms', async ({ page }) => {
  await getButton(page, /^Uthmanic Hafs/).click();

  await expect(page.getByText(/^ELECTRONIC END-USER LICENSE AGREEMENT/)).toBeVisible();
});

test('About shows a library’s licence', async ({ page }) => {
  await getButton(page, 'Open-source licences').click();
  await getButton(page, /^@expo\/vector-icons,/).click();

  await expect(page.getByText(/Permission is hereby granted/)).toBeVisible();
});

test('About shows the privacy statement', async ({ page }) => {
  await getButton(page, 'Privacy').click();

  await expect(page.getByText(/never sends your location/)).toBeVisible();
});
