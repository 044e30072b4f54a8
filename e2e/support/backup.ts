import type { Page } from '@playwright/test';

import { getSwitch, openTab } from './app';
import { closeSheet } from './reader';
import { getRecordingRow, openRecordings, recordPage } from './recordings';

/** From Today, records page 600, turns backup on and marks the recording. Ends on Recordings. */
export async function queueRecording(page: Page) {
  await recordPage(page, 600, 3);
  await openTab(page, 'Settings');
  await getSwitch(page, 'Back up recordings').click();
  await openRecordings(page);
  await getRecordingRow(page, 600).click();
  await getSwitch(page, 'Back up').click();
  await closeSheet(page);
}
