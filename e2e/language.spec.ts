import type { Page } from '@playwright/test';

import { expectLayoutDirection, getButton, openApp, openTab } from './support/app';
import { openReader } from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';

/** Chooses Arabic in the English Settings, and waits for the restart. */
async function switchToArabic(page: Page) {
  await selectArabic(page);
  await getButton(page, 'Restart now').click();
  await expectLayoutDirection(page, 'rtl');
}

async function selectArabic(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Language,/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
}

/** Returns the test IDs of the open page's tokens, line by line, from right to left. */
async function readTokenOrder(page: Page) {
  const lines = page.getByTestId('mushaf-line');
  await lines.first().waitFor();
  return lines.evaluateAll((elements) =>
    elements.flatMap((line) =>
      [...line.children]
        .sort((a, b) => b.getBoundingClientRect().x - a.getBoundingClientRect().x)
        .map((token) => token.getAttribute('data-testid')),
    ),
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('choosing Arabic restarts the app in Arabic, with the same plan', async ({ page }) => {
  await switchToArabic(page);

  await expect(page.getByText('بقيت ٤ صفحات')).toBeVisible();
  await expect(getButton(page, 'صفحة ٥٨٢، النبأ، للمراجعة')).toBeVisible();
});

test('closing the language sheet keeps the language', async ({ page }) => {
  await selectArabic(page);
  await getButton(page, 'Close').click();
  await page.reload();

  await expect(page.getByText('4 pages to go')).toBeVisible();
});

test('the Mushaf has the same word order in both directions', async ({ page }) => {
  await openReader(page, 582);
  const englishOrder = await readTokenOrder(page);
  await getButton(page, 'Back').click();

  await switchToArabic(page);
  await getButton(page, 'راجع صفحة ٥٨٢').click();

  expect(englishOrder.slice(0, 3)).toEqual(['word-78:1-0', 'word-78:1-1', 'marker-78:1']);
  expect(await readTokenOrder(page)).toEqual(englishOrder);
});

test.describe('on an Arabic phone', () => {
  test.use({ locale: 'ar-EG' });

  test('the first tab is on the right', async ({ page }) => {
    const tabBox = await page.getByRole('tab', { name: 'اليوم' }).boundingBox();

    expect(tabBox!.x).toBeGreaterThan(page.viewportSize()!.width / 2);
  });

  test('choosing English restarts the app from left to right', async ({ page }) => {
    await openTab(page, 'الإعدادات');
    await getButton(page, 'اللغة، لغة الهاتف').click();
    await page.getByRole('radio', { name: 'English' }).click();
    await getButton(page, 'أعد التشغيل الآن').click();

    await expectLayoutDirection(page, 'ltr');
    await expect(page.getByText('4 pages to go')).toBeVisible();
  });
});
