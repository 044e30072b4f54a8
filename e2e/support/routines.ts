import type { Page } from '@playwright/test';

import { getButton, waitForSheetToClose } from './app';
import { localize } from './localize';

/** Chooses the row of Today's menu whose label is `label`. */
export async function chooseMenuAction(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await getButton(page, new RegExp(`^${label},`)).click();
  await waitForSheetToClose(page);
}

export async function submitPageRange(page: Page, fromText: string, toText: string) {
  await page.getByRole('textbox', { name: localize('From page') }).fill(fromText);
  await page.getByRole('textbox', { name: localize('To page') }).fill(toText);
  await getButton(page, 'Select').click();
}

export async function submitContinuePage(page: Page, text: string) {
  await page.getByRole('textbox', { name: localize('Page number') }).fill(text);
  await getButton(page, 'Done').click();
}
