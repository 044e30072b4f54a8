import { expect, type Page } from '@playwright/test';

import { getButton, waitForSheetToClose } from './app';
import { localizeExact } from './localize';
import { SERVER_URL } from './ports';
import { getAyahMarker } from './reader';

declare global {
  var lastPlayedAudio: HTMLMediaElement | undefined;
}

/** Exposes the player's audio element, which is not in the document. Call it before `openApp`. */
export async function observeAudio(page: Page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      globalThis.lastPlayedAudio = this;
      return play.call(this);
    };
  });
}

export async function stubReciters(page: Page, reciters: { id: number; name: string }[]) {
  await page.route(`${SERVER_URL}/reciters`, (route) => route.fulfill({ json: { reciters } }));
}

export function readAudio(page: Page) {
  return page.evaluate(() => {
    const audio = globalThis.lastPlayedAudio;
    return {
      positionSec: audio?.currentTime ?? 0,
      durationSec: audio?.duration ?? 0,
      speed: audio?.playbackRate,
      isPlaying: audio?.paused === false,
    };
  });
}

export async function expectAudioToPass(page: Page, positionSec: number) {
  const readPositionSec = async () => (await readAudio(page)).positionSec;
  await expect.poll(readPositionSec, { intervals: [100] }).toBeGreaterThan(positionSec);
}

export async function expectHighlightedAyah(page: Page, verseKey: string) {
  await expect(getAyahMarker(page, verseKey)).toHaveAttribute('aria-current', 'true');
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name: localizeExact(name), exact: true }).click();
}

/** Sets a range on the open repeat sheet, from ayahs named as `Al-Fil 5`. */
export async function chooseRange(page: Page, firstAyah: string, lastAyah: string) {
  await chooseOption(page, 'Range');
  await getButton(page, /^From,/).click();
  await chooseOption(page, firstAyah);
  await getButton(page, /^To,/).click();
  await chooseOption(page, lastAyah);
}

export async function chooseSpeed(page: Page, speed: number) {
  await getButton(page, /^Speed,/).click();
  await chooseOption(page, `${speed}×`);
  await waitForSheetToClose(page);
}

/** Opens the player bar in the reader, and leaves it paused. */
export async function openPlayer(page: Page) {
  await getButton(page, 'Listen').click();
  await expectAudioToPass(page, 0.1);
  await getButton(page, 'Pause').click();
}
