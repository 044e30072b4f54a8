import type { Page } from '@playwright/test';

import { openTab } from './app';
import { localize, localizeExact } from './localize';
import { closeSheet } from './reader';
import { getRecordingRow, openRecordings, recordPage } from './recordings';

/** From Today, records page 600, turns backup on and marks the recording. Ends on Recordings. */
export async function queueRecording(page: Page) {
  await recordPage(page, 600, 3);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: localize('Back up recordings') }).click();
  await openRecordings(page);
  await getRecordingRow(page, 600).click();
  await page.getByRole('switch', { name: localizeExact('Back up'), exact: true }).click();
  await closeSheet(page);
}
