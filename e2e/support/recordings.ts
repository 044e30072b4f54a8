import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, openTab } from './app';
import { finishPage } from './reader';
import { openExtraPage } from './today';
import { toAsciiDigits } from '../../src/domain/digits';

/** Starts a recording in the reader, and waits until it shows `seconds`. */
export async function startRecording(page: Page, seconds: number) {
  await getButton(page, 'Record').click();
  await expect
    .poll(() => readRecordedSeconds(page), { intervals: [100], timeout: (seconds + 15) * 1000 })
    .toBeGreaterThanOrEqual(seconds);
}

async function readRecordedSeconds(page: Page): Promise<number> {
  const elapsedTime = await getButton(page, 'Stop recording').innerText();
  return Number(/0:(\d\d)/.exec(toAsciiDigits(elapsedTime))?.[1]);
}

/** Records and finishes a memorized page, starting from Today and returning to it. */
export async function recordPage(page: Page, pageNumber: number, seconds = 2) {
  await openExtraPage(page, pageNumber);
  await startRecording(page, seconds);
  await finishPage(page);
  await expect(getButton(page, 'Finish')).toBeHidden();
}

export async function openRecordings(page: Page) {
  await openTab(page, 'Progress');
  await openTab(page, 'Recordings');
}

export function getRecordingRow(page: Page, pageNumber: number): Locator {
  return getButton(page, new RegExp(`^Page ${pageNumber}, .*, \\d+:\\d\\d.*, `));
}

export async function deleteRecordingFiles(page: Page) {
  await page.evaluate(() =>
    devControls.services.fileStore.deleteDirectory({ root: 'document', path: 'recordings' }),
  );
}

export async function corruptRecordingFiles(page: Page) {
  await page.evaluate(async () => {
    const { fileStore } = devControls.services;
    for (const name of await fileStore.listFileNames({ root: 'document', path: 'recordings' })) {
      await fileStore.writeText({ root: 'document', path: `recordings/${name}` }, 'not audio');
    }
  });
}
