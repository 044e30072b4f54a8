import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './app';
import { localize } from './localize';

export function getPageRow(page: Page, pageNumber: number): Locator {
  return getButton(page, new RegExp(`^Page ${pageNumber},`));
}

/** Asserts the page numbers of the listed rows, from top to bottom. */
export async function expectListedPages(page: Page, pageNumbers: number[]) {
  // A list may recycle rows, so their order in the DOM is not their order on the screen.
  const readPageNumbers = () =>
    getButton(page, /^Page \d+,/).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => parseInt(row.textContent)),
    );
  await expect.poll(readPageNumbers).toEqual(pageNumbers);
}

/** Opens any memorized page in the reader, starting from Today. */
export async function openExtraPage(page: Page, pageNumber: number) {
  await getButton(page, 'Extra page').click();
  await page.getByRole('textbox', { name: localize('Search your pages') }).fill(String(pageNumber));
  await getPageRow(page, pageNumber).click();
}
