import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Exports from Settings, and returns the path of the file. */
export async function exportFile(page: Page): Promise<string> {
  const download = page.waitForEvent('download', { timeout: 0 });
  await getButton(page, /^Export to a file/).click();
  return (await download).path();
}

/** Imports a path or a text, from Settings or from Setup's open restore sheet. */
export async function importFile(page: Page, source: { path: string } | { text: string }) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Import from a file/).click();
  const file =
    'path' in source
      ? source.path
      : { name: 'dawr.json', mimeType: 'application/json', buffer: Buffer.from(source.text) };
  await (await fileChooser).setFiles(file);
}

export async function openRestoreSheet(page: Page) {
  await getButton(page, 'Used Dawr before? Restore').click();
}
