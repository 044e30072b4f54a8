import { openApp } from './support/app';
import { inspectPages } from './support/readerLayout';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { createRange } from '../src/domain/createRange';

const WORD_COUNT = 77_432;
const AYAH_COUNT = 6236;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

for (const viewport of VIEWPORTS) {
  test(`at width ${viewport.width}, no word is outside its page or overlaps`, async ({ page }) => {
    test.slow();
    await page.setViewportSize(viewport);
    // Layout is the same without painting, which would take most of the test's time.
    await page.addStyleTag({ content: '#root { opacity: 0 }' });

    const result = await page.evaluate(inspectPages, createRange(1, 604));

    expect(result).toEqual({ faults: [], tokenCount: WORD_COUNT + AYAH_COUNT });
  });
}

test.describe('in the Arabic interface', () => {
  test.use({ locale: 'ar-EG' });

  test("al-Fatihah's 29 words and 7 markers also run from right to left", async ({ page }) => {
    expect(await page.evaluate(inspectPages, [1])).toEqual({ faults: [], tokenCount: 29 + 7 });
  });
});
