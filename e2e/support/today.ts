import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './app';

export function getPageRow(page: Page, pageNumber: number): Locator {
  return getButton(page, new RegExp(`^Page ${pageNumber},`));
}

/** Asserts the page numbers of the listed rows, in order. */
export async function expectListedPages(page: Page, pageNumbers: number[]) {
  await expect(getButton(page, /^Page \d+,/)).toHaveText(
    pageNumbers.map((pageNumber) => new RegExp(`^${pageNumber}\\D`)),
  );
}

/** Opens any memorized page in the reader, starting from Today. */
export async function openExtraPage(page: Page, pageNumber: number) {
  await getButton(page, 'Extra page').click();
  await page.getByRole('textbox', { name: 'Search your pages' }).fill(String(pageNumber));
  await getPageRow(page, pageNumber).click();
}
