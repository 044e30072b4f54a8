import { getButton, getCheckbox, openApp } from './support/app';
import { openReader, toggleReaderOption } from './support/reader';
import { inspectPages } from './support/readerLayout';
import { saveSetup } from './support/setup';
import { expect, test } from './support/test';

const WORD_COUNT = 77_432;
const AYAH_COUNT = 6236;

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Continue as guest').click();
  await getCheckbox(page, 'Whole Qur’an').click();
  await getButton(page, 'Every 7 days').click();
  await getButton(page, 'One day shorter').click({ clickCount: 6 });
  await getButton(page, 'Done').click();
  await saveSetup(page);
  await openReader(page, 1);
  await toggleReaderOption(page, 'Open the next page after rating');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
]) {
  test.describe(`at width ${viewport.width}`, () => {
    test.use({ viewport });

    test('no word of the 604 pages is outside its page or overlaps another', async ({ page }) => {
      test.setTimeout(600_000);

      const result = await page.evaluate(inspectPages, [1, 604] as const);

      expect(result).toEqual({ faults: [], tokenCount: WORD_COUNT + AYAH_COUNT });
    });
  });
}

test('words also run from right to left in a right-to-left layout', async ({ page }) => {
  await page.getByTestId('mushaf-page').evaluate((element) => element.setAttribute('dir', 'rtl'));

  expect(await page.evaluate(inspectPages, [1, 1] as const)).toEqual({
    faults: [],
    tokenCount: 36,
  });
});
